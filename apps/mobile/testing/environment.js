const PhoneEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Lends the tests what must outlive the app's restarts and ignore its fake timers. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.outside = {
      startTestServer: require(process.env.TEST_SERVER_BUNDLE).startTestServer,
      Sqlite: require('better-sqlite3'),
      setTimeZone: (zone) => Object.assign(process.env, { TZ: zone }),
    };
  }
};
