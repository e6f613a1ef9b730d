module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Metro implements `import()`; Jest's CommonJS runtime needs it compiled to `require`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
