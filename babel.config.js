const { paths } = require('./tsconfig.json').compilerOptions;

const rootFolders = Object.keys(paths).map(pattern =>
  pattern.replace('/*', ''),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        cwd: __dirname,
        alias: { [`^(${rootFolders.join('|')})/(.+)`]: './\\1/\\2' },
      },
    ],
  ],
};
