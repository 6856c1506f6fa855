const path = require('node:path');
const { compilerOptions } = require('./tsconfig.json');

const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([name, [folder]]) => [
    path.dirname(name),
    path.dirname(folder),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias, cwd: __dirname }],
    // Must stay last.
    'react-native-worklets/plugin',
  ],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
