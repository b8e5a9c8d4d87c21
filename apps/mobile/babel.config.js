module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run `import()`, which only the browser's files use.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
