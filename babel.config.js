module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper's barrel imports, so that a release bundles only the components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
