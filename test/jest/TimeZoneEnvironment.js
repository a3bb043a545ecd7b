const {testEnvironment} = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * Adds `global.setTimeZone(timeZone)`. A test's `process.env` is a copy, so
 * only the environment can change the zone that `Date` uses.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
