// Jest maps global.css to this module, because it cannot import CSS.
module.exports = {};
