import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme.js';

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
    padding: space.sm,
    borderRadius: radius.small,
  },
  justAdded: { borderColor: colors.gold },
  detail: { fontSize: 13, lineHeight: 18, color: colors.figure },
  number: { minWidth: 24, marginLeft: 12 },
});
