import { StyleSheet } from 'react-native';
import { space } from './theme.js';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  shrink: { flexShrink: 1 },
  grow: { flexGrow: 1 },
  stack: { gap: space.md },
  tightStack: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  wholeLine: { width: '100%' },
  spread: { justifyContent: 'space-between' },
  centre: { alignItems: 'center', justifyContent: 'center' },
  startText: { textAlign: 'left' },
  centreText: { textAlign: 'center' },
});
