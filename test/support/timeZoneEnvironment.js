const {TestEnvironment} = require('jest-environment-node');

/**
 * Gives tests a global setTimeZone(name). The process.env that a test sees is a
 * copy, so assigning TZ there does not change Date.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
