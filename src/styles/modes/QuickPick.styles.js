import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../theme.js';

// The note on a miss takes the place of the clock and buttons, so that nothing else shifts.
const JUDGING_HEIGHT = 104;

export const styles = StyleSheet.create({
  claim: {
    flexGrow: 0,
    flexShrink: 1,
    borderRadius: radius.card,
    backgroundColor: colors.cardBack,
    ...shadow,
  },
  claimContent: { paddingHorizontal: space.md, paddingVertical: 12 },
  roomy: { minHeight: 132, justifyContent: 'center' },
  judging: { minHeight: JUDGING_HEIGHT, gap: space.sm },
  miss: { minHeight: JUDGING_HEIGHT, maxHeight: 1.6 * JUDGING_HEIGHT },
  seconds: { minWidth: 20, textAlign: 'center' },
  buttons: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
