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
  cards: { width: 260, height: 210, alignSelf: 'center', marginBottom: space.sm },
  card: { position: 'absolute', width: 190, height: 114 },
  backCard: { left: 0, top: 0, transform: [{ rotate: '-9deg' }] },
  frontCard: { right: 0, bottom: 0, transform: [{ rotate: '4deg' }] },
});
