const { TestEnvironment } = require('jest-environment-node');

// Tests receive a copy of process.env, so only the environment can change the real time zone.
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
