const path = require('node:path');
const { build } = require('esbuild');

/** The real server, bundled so that Node can load it beside Jest's sandbox. */
module.exports = async function bundleServer({ rootDir }) {
  process.env.TEST_SERVER_BUNDLE = path.join(rootDir, '../../.cache/test-server.cjs');
  await build({
    entryPoints: {
      'test-server': require.resolve('@dispatch/testing/server/test-server'),
      'import-worker': require.resolve('@dispatch/api/customers/import/worker'),
    },
    outdir: path.dirname(process.env.TEST_SERVER_BUNDLE),
    outExtension: { '.js': '.cjs' },
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3', 'pg-native'],
    define: { 'import.meta.dirname': '__dirname' },
    logLevel: 'warning',
  });
};
