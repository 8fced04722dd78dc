import { StyleSheet } from 'react-native';
import { colors, type } from '../theme.js';

export const styles = StyleSheet.create({
  // Without the minimum, a browser lets one long word push its neighbours off the screen.
  base: { color: colors.text, minWidth: 0 },
  icon: { fontFamily: 'MaterialDesignIcons', fontWeight: 'normal', userSelect: 'none' },
  ...type,
});
