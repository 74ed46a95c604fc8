module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Bundles only the react-native-paper components that are imported.
    production: { plugins: ["react-native-paper/babel"] },
    // Jest runs modules as CommonJS, where `import()` is not available.
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
};
