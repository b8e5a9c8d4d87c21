const path = require('node:path');
const { build } = require('esbuild');

/** The real server, as one file that Node can load beside Jest's sandbox. */
module.exports = async function bundleServer({ rootDir }) {
  process.env.TEST_SERVER_BUNDLE = path.join(rootDir, '../../.cache/test-server.cjs');
  await build({
    entryPoints: [require.resolve('@dispatch/testing/server/test-server')],
    outfile: process.env.TEST_SERVER_BUNDLE,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3', 'pg-native'],
    define: { 'import.meta.dirname': '__dirname' },
    logLevel: 'warning',
  });
};
