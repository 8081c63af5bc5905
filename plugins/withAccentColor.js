const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Uses `primaryColor` of app.json for the time picker, the text cursor and the selection handles. */
module.exports = function withAccentColor(config) {
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return stylesConfig;
  });
};
