// Jest maps global.css to this module; class names have no effect in tests.
module.exports = {};
