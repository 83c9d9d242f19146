const path = require('node:path');

// The paths are absolute because another Expo project also bundles this app.
module.exports = {
  input: path.join(__dirname, 'src/global.css'),
  configPath: path.join(__dirname, 'tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
