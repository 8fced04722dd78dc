import { StyleSheet } from 'react-native';
import { colors, fonts, radius, shadow, space } from '../theme.js';

export const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: radius.card, overflow: 'hidden', ...shadow },
  prompt: { backgroundColor: colors.cardFront },
  answer: { backgroundColor: colors.cardBack },
  watermark: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: '46%',
    height: '62%',
    pointerEvents: 'none',
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 12,
  },
  text: {
    maxWidth: '100%',
    fontFamily: fonts.heavy,
    color: colors.ink,
    textAlign: 'center',
    userSelect: 'none',
  },
  spoken: { backgroundColor: colors.spokenOnCard, color: colors.ink },
  side: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backfaceVisibility: 'hidden',
  },
  turnedAway: { pointerEvents: 'none' },
  stamp: {
    position: 'absolute',
    top: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
  knewStamp: { left: space.md, backgroundColor: colors.rightGround },
  missedStamp: { right: space.md, backgroundColor: colors.wrongGround },
});
