import { StyleSheet } from 'react-native';
import { colors, space } from '../theme.js';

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
  cards: { width: 250, height: 190, alignSelf: 'center', marginBottom: space.sm },
  card: { position: 'absolute', width: 200, height: 120 },
  backCard: { left: 0, top: 6, transform: [{ rotate: '-9deg' }] },
  frontCard: { right: 0, bottom: 0, transform: [{ rotate: '4deg' }] },
});
