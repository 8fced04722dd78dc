import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme.js';

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  gridRow: { marginBottom: 12 },
  listHeading: { gap: space.sm, marginBottom: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 300,
    maxWidth: '100%',
    padding: space.md,
    borderRadius: radius.panel,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  lastStudied: {
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
});
