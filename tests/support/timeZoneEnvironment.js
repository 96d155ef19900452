const { testEnvironment } = require('jest-expo/jest-preset');

const PresetEnvironment = require(testEnvironment);

function setTimeZone(timeZone) {
  if (timeZone === undefined) delete process.env.TZ;
  else process.env.TZ = timeZone;
}

/** A test sees a copy of `process.env`, so only code outside its sandbox can change Node's zone. */
module.exports = class TimeZoneEnvironment extends PresetEnvironment {
  hostTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone(this.hostTimeZone);
  }
};
