const { expo } = require('../app.json');

// This project root only serves JavaScript, so it needs no native build plugins.
module.exports = {
  ...expo,
  icon: '../assets/icon.png',
  platforms: [...expo.platforms, 'web'],
  plugins: [],
  web: { output: 'single' },
};
