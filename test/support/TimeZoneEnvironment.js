const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Sets TZ on the real process; inside a test, `process.env` is a copy that Date ignores. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }
};
