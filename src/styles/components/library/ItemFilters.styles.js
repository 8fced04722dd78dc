import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme.js';

export const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  states: { marginTop: space.xs },
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.panel,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.panel,
    backgroundColor: colors.track,
  },
  pillOn: { backgroundColor: colors.sky },
  search: { flex: 1, justifyContent: 'center' },
  clear: { position: 'absolute', right: 2, backgroundColor: colors.field },
});
