module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod ships `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Metro implements `import()` itself, and Jest needs it converted to `require`.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
