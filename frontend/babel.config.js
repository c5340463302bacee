module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the components that the app imports.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
