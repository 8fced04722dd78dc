import { StyleSheet } from 'react-native';
import { colors, size, space } from '../../theme.js';

export const styles = StyleSheet.create({
  banner: {
    borderBottomWidth: 1.5,
    borderBottomColor: colors.border,
    backgroundColor: colors.field,
  },
  bannerContent: {
    width: '100%',
    maxWidth: size.page,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
  tools: { flexDirection: 'row', gap: space.xs },
  slider: { height: size.target },
  voiceRow: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  transport: { flexDirection: 'row', gap: space.sm },
  skip: { flex: 1, minHeight: 64 },
  play: { flex: 2, minHeight: 64 },
});

/** Plain CSS, for the browser's own slider. */
export const rangeInputStyle = {
  width: '100%',
  height: size.target,
  margin: 0,
  accentColor: colors.gold,
  colorScheme: 'dark',
  cursor: 'pointer',
};
