const { withSettingsGradle } = require('expo/config-plugins');

const WEAR_SETTINGS = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../wear')
`;

/** Adds wear/ to the generated Android project as the `:wear` module. */
module.exports = function withWearApp(config) {
  return withSettingsGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(WEAR_SETTINGS)) {
      modConfig.modResults.contents += WEAR_SETTINGS;
    }
    return modConfig;
  });
};
