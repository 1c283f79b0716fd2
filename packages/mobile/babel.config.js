// Babel configuration for Metro and Jest.
module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod's sources use `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must stay last: it reads the output of the other plugins.
    'react-native-worklets/plugin',
  ],
};
