import { StyleSheet } from 'react-native';
import { space } from '../theme.js';

export const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  pane: { padding: space.md, paddingTop: space.sm },
  listHeader: { gap: space.md, marginBottom: 12 },
});
