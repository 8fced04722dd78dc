import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme.js';

export const styles = StyleSheet.create({
  filter: { flexGrow: 1, flexBasis: 240, maxWidth: '100%' },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  own: { borderColor: colors.gold, backgroundColor: colors.panelDeep },
  rank: { minWidth: 28 },
});
