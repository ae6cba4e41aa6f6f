const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

/**
 * React Native measures text by its glyphs' advances, and Android 15 breaks lines by their bounds.
 * Where the bounds are wider, a label's last word wraps out of sight.
 * https://github.com/react/react-native/issues/53286
 */
module.exports = function withAdvanceTextWidths(config) {
  return withAndroidStyles(config, (stylesConfig) => ({
    ...stylesConfig,
    modResults: assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
    }),
  }));
};
