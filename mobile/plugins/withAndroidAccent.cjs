const { AndroidConfig, withAndroidColors, withAndroidStyles } = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;
const name = 'colorAccent';

/** Sets the theme's `colorAccent` (text cursor, selection handles, date dialogs) to `color`. The default is teal. */
module.exports = (config, color) => {
  const withColor = withAndroidColors(config, (colors) => ({
    ...colors,
    modResults: Colors.assignColorValue(colors.modResults, { name, value: color }),
  }));
  const item = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };
  return withAndroidStyles(withColor, (styles) => ({
    ...styles,
    modResults: Styles.assignStylesValue(styles.modResults, item),
  }));
};
