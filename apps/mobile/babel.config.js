module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Bundles only the react-native-paper components that are imported.
    production: { plugins: ["react-native-paper/babel"] },
  },
};
