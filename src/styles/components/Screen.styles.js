import { StyleSheet } from 'react-native';
import { colors, size, space } from '../theme.js';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  wide: { maxWidth: size.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 60,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
  },
  title: { flex: 1, paddingHorizontal: space.sm },
  content: { flexGrow: 1, gap: space.md, padding: space.md, paddingTop: space.sm },
  listContent: { flexGrow: 1, paddingHorizontal: space.md, paddingTop: space.sm },
  footerBand: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.panelDeep,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
