const { transformSync } = require('esbuild');

module.exports = {
  process: (source, path) => ({
    code: transformSync(source, {
      format: 'cjs',
      loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
      jsx: 'automatic',
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }).code,
  }),
};
