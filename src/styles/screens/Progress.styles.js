import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme.js';

export const styles = StyleSheet.create({
  streak: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.panelDeep },
  plot: {
    flexDirection: 'row',
    height: 104,
    marginBottom: space.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.track,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  week: { flexDirection: 'row', gap: space.xs },
  day: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  bar: { alignSelf: 'stretch', borderRadius: radius.small / 2, backgroundColor: colors.track },
  small: { fontSize: 12, lineHeight: 16 },
});
