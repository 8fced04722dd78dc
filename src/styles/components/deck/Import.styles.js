import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme.js';

const darkRow = { backgroundColor: colors.field, borderRadius: radius.control };

export const styles = StyleSheet.create({
  pasteField: { height: 150 },
  attachment: {
    ...darkRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingLeft: space.md,
  },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  previewRow: {
    ...darkRow,
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  sides: { flexDirection: 'row', gap: space.lg },
  guesses: { gap: space.xs, paddingVertical: space.xs },
  disclosure: {
    backgroundColor: colors.panel,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  disclosureHead: {
    minHeight: size.control,
    justifyContent: 'center',
    borderRadius: radius.control,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  disclosureBody: { gap: space.md, padding: space.md, paddingTop: space.xs },
  status: { justifyContent: 'center' },
  progress: { paddingVertical: space.xl, gap: space.md },
});
