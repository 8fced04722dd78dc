import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../theme.js';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  sideBySide: { flexDirection: 'row' },
  part: { width: '100%', maxWidth: 400, flexShrink: 1, gap: 12 },
  cards: { width: 260, height: 210, alignSelf: 'center', marginBottom: space.sm },
  card: {
    position: 'absolute',
    width: 190,
    height: 114,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    ...shadow,
  },
  backCard: {
    left: 0,
    top: 0,
    backgroundColor: colors.cardFront,
    transform: [{ rotate: '-9deg' }],
  },
  frontCard: {
    right: 0,
    bottom: 0,
    backgroundColor: colors.cardBack,
    transform: [{ rotate: '4deg' }],
  },
});
