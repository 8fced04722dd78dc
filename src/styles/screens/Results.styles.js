import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme.js';

export const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: space.lg },
  shortSummary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    paddingVertical: space.sm,
  },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stat: { flexGrow: 1, flexBasis: 130, alignItems: 'center', gap: 0, paddingHorizontal: space.xs },
  missed: {
    paddingHorizontal: space.md,
    paddingVertical: 10,
    paddingRight: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
});
