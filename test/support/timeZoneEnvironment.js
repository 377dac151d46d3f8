const { TestEnvironment } = require('jest-environment-node');

/** A test sees only a copy of `process.env`, so setting TZ there changes nothing. This sets the real one. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      if (zone) process.env.TZ = zone;
      else delete process.env.TZ;
    };
  }
};
