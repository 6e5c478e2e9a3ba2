const { execFileSync } = require('node:child_process');

// A child process keeps tsx's loader apart from Jest's.
module.exports = () => {
  execFileSync(process.execPath, ['--require', 'tsx/cjs', require.resolve('./build-fixtures.ts')]);
};
