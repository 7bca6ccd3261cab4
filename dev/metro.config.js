const { copyFileSync } = require('node:fs');
const path = require('node:path');

const { createMetroConfig } = require('../metro.base');

// The browser preview loads Skia's WebAssembly build from the public directory.
copyFileSync(
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  path.join(__dirname, 'public/canvaskit.wasm'),
);

module.exports = createMetroConfig(__dirname);
