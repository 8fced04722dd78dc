import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme.js';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.sm,
    paddingRight: space.xs,
  },
  main: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    paddingLeft: 12,
    paddingVertical: space.sm,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  detail: { fontSize: 13, lineHeight: 18, color: colors.figure },
  number: { minWidth: 20 },
});
