import { StyleSheet } from 'react-native';
import { colors, space } from '../theme.js';

export const styles = StyleSheet.create({
  ladder: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  // In the corner that the low rungs leave free.
  stake: { position: 'absolute', top: -space.xs, left: space.md },
  rung: {
    flex: 1,
    justifyContent: 'flex-end',
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    borderTopWidth: 2,
  },
  smallNumber: { fontSize: 11 },
  ahead: { backgroundColor: colors.track, borderColor: colors.fieldBorder },
  current: { backgroundColor: colors.gold, borderColor: colors.gold },
  won: { backgroundColor: colors.rightGround, borderColor: colors.right },
  lost: { backgroundColor: colors.wrongGround, borderColor: colors.wrong },
});
