module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'es', 'hi', 'bn', 'vi', 'tr'],
  catalogs: [{ path: '<rootDir>/src/i18n/{locale}', include: ['<rootDir>/src'] }],
  runtimeConfigModule: { i18n: ['@/i18n', 'i18n'] },
};
