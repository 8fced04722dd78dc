import { StyleSheet } from 'react-native';
import { space } from '../../theme.js';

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
  number: { minWidth: 20 },
});
