import { StyleSheet } from 'react-native';
import { colors, radius, shadow, size, space } from '../theme.js';

export const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  info: { borderColor: colors.sky, backgroundColor: colors.panelDeep },
  locked: { borderColor: colors.gold, backgroundColor: colors.panelDeep },
  success: { borderColor: colors.right, backgroundColor: colors.rightGround },
  error: { borderColor: colors.wrong, backgroundColor: colors.wrongGround },
  toastStage: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toastOfError: { pointerEvents: 'box-none' },
  toast: { width: '100%', maxWidth: size.column - 2 * space.md, ...shadow },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  emblem: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.panelDeep,
  },
  emptyText: { maxWidth: 420, textAlign: 'center' },
});
