module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only those of Paper's components that are imported.
  plugins: ['react-native-paper/babel'],
};
