module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }]],
  // Jest cannot run `import()`, which only the browser's files use.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
