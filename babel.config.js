module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper's barrel imports, so that only the components in use are loaded.
  plugins: ['react-native-paper/babel'],
};
