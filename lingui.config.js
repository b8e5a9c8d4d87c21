const { formatter } = require('@lingui/format-po');

module.exports = {
  // English has no catalogue: its words stand in the code.
  sourceLocale: 'en',
  locales: ['es', 'hi', 'bn', 'vi', 'tr'],
  catalogs: [
    {
      path: '<rootDir>/locales/{locale}',
      include: [
        'apps/mobile/app.config.ts',
        'apps/mobile/src',
        'apps/api/src',
        'packages/domain/src',
        'packages/client/src',
      ].map((folder) => `<rootDir>/${folder}`),
      exclude: ['**/__tests__/**'],
    },
  ],
  catalogsMergePath: '<rootDir>/packages/domain/generated/{locale}',
  orderBy: 'message',
  compileNamespace: 'json',
  format: formatter({ lineNumbers: false, printPlaceholdersInComments: false }),
  runtimeConfigModule: { i18n: ['@/i18n', 'i18n'] },
};
