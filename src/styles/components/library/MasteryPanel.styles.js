import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme.js';

export const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  chart: { flexDirection: 'row', gap: space.sm, marginTop: space.xs },
  box: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  column: { alignSelf: 'stretch', borderRadius: radius.small / 2, backgroundColor: colors.track },
  boxName: { fontSize: 12, lineHeight: 16, textAlign: 'center' },
});
