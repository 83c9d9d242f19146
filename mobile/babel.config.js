module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Bundles only the imported Paper components, which leaves out Paper's own icon font.
  plugins: ['react-native-paper/babel'],
};
