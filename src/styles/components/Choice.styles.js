import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../theme.js';

export const styles = StyleSheet.create({
  segments: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexGrow: 1,
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
  chipContent: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  chipOn: { borderColor: colors.sky, backgroundColor: colors.sky },
  switchRow: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.small },
  listRow: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  listRowOn: { backgroundColor: colors.field },
});
