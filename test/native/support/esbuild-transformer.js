const { transformSync } = require('esbuild');

module.exports = {
  process: (source, path) =>
    transformSync(source, {
      loader: path.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      // For an `.mjs` name, esbuild would apply Node's interop and break default imports.
      sourcefile: path.replace(/\.mjs$/, '.js'),
      sourcemap: true,
    }),
};
