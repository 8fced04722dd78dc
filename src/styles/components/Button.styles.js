import { Platform, StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../theme.js';

export const styles = StyleSheet.create({
  // Paper fades backgrounds on the web, which would make right and wrong show late.
  touchable: Platform.select({ web: { transition: 'none' }, default: {} }),
  button: {
    minHeight: size.control,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.clear,
    overflow: 'hidden',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  iconOnly: {
    width: size.target,
    minHeight: size.target,
    height: size.target,
    alignItems: 'center',
  },
  disabled: { opacity: 0.45 },
  primary: { backgroundColor: colors.gold },
  secondary: { backgroundColor: colors.sky },
  outline: { backgroundColor: colors.panel, borderColor: colors.border },
  quiet: {},
  right: { backgroundColor: colors.right },
  danger: { backgroundColor: colors.wrongGround, borderColor: colors.wrong },
});
