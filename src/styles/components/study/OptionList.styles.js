import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme.js';

export const styles = StyleSheet.create({
  list: { gap: space.sm },
  option: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
  compact: { minHeight: 48, paddingVertical: space.xs },
  content: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  marker: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.panel,
  },
  text: { flex: 1, fontSize: 18, lineHeight: 24 },
  longText: { fontSize: 15, lineHeight: 20 },
  spoken: { borderColor: colors.gold, backgroundColor: colors.panelDeep },
  right: { borderColor: colors.right, backgroundColor: colors.rightGround },
  wrong: { borderColor: colors.wrong, backgroundColor: colors.wrongGround },
  gap: {
    minHeight: 56,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  verdict: { minHeight: 52, justifyContent: 'center' },
});
