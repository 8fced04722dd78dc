import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../theme.js';

export const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  pane: { padding: space.md, paddingTop: 0 },
  aboveRows: { gap: space.sm, marginBottom: space.sm },
  description: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.small },
  options: {
    minHeight: size.control,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.control,
  },
  switches: { columnGap: 6 },
  switchNote: { marginBottom: space.sm },
  listHeader: { gap: space.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: size.control,
  },
  actions: {
    gap: space.sm,
    marginBottom: space.sm,
    padding: 12,
    borderRadius: radius.panel,
    backgroundColor: colors.panelDeep,
  },
  action: { flexGrow: 1, minWidth: '40%' },
});
