import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme.js';

export const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    rowGap: space.sm,
    columnGap: space.md,
  },
  figures: { flexGrow: 1, flexBasis: 156 },
  counts: { marginTop: space.xs },
  chart: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  box: { flexGrow: 1, alignItems: 'center', gap: 1 },
  column: { alignSelf: 'stretch', borderRadius: radius.small / 2, backgroundColor: colors.track },
  small: { minWidth: 16, fontSize: 12, lineHeight: 18, textAlign: 'center' },
});
