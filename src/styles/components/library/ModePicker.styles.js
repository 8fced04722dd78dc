import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme.js';

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  mode: {
    flexGrow: 1,
    flexBasis: 280,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: radius.panel,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.panelDeep,
    overflow: 'hidden',
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  start: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.gold,
  },
  noStart: { backgroundColor: colors.track },
});
