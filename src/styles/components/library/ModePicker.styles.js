import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme.js';

export const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    borderRadius: radius.panel,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.panelDeep,
    overflow: 'hidden',
  },
  across: { flexBasis: '100%' },
  stacked: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingTop: 12,
    paddingBottom: space.sm,
  },
  beside: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  start: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.gold,
  },
  noStart: { backgroundColor: colors.track },
  name: { fontSize: 16, lineHeight: 19, textAlign: 'center' },
  small: { fontSize: 12, lineHeight: 16, textAlign: 'center' },
  games: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
  game: { flexBasis: '25%', borderRadius: radius.panel, overflow: 'hidden' },
  half: { flexBasis: '50%' },
  gameContent: { alignItems: 'center', paddingHorizontal: 2, paddingVertical: space.sm },
  dimmed: { opacity: 0.45 },
  gameName: { fontSize: 13, lineHeight: 18, textAlign: 'center' },
  lock: { position: 'absolute', top: 0, left: '100%' },
});
