import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const NAME = 'colorAccent';

/** Tints what Android draws itself, which is otherwise teal: date and time dialogs, cursors and selection handles. */
export const withAndroidAccent: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) => {
  const withLight = withAndroidColors(config, (mod) => {
    Colors.assignColorValue(mod.modResults, { name: NAME, value: light });
    return mod;
  });
  const withBoth = withAndroidColorsNight(withLight, (mod) => {
    Colors.assignColorValue(mod.modResults, { name: NAME, value: dark });
    return mod;
  });
  return withAndroidStyles(withBoth, (mod) => {
    const parent = Styles.getAppThemeGroup();
    Styles.assignStylesValue(mod.modResults, { add: true, parent, name: NAME, value: `@color/${NAME}` });
    return mod;
  });
};
