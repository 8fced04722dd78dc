import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme.js';

const badge = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round };

export const styles = StyleSheet.create({
  box: { borderRadius: radius.control, overflow: 'hidden' },
  content: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
  screen: { backgroundColor: colors.field },
  placeholder: { alignItems: 'center', justifyContent: 'center', padding: space.xs },
  middle: { alignItems: 'center', justifyContent: 'center' },
  corner: { alignItems: 'flex-start', justifyContent: 'flex-end', padding: space.sm },
  playBadge: { ...badge, width: size.control, height: size.control, backgroundColor: colors.gold },
  cornerBadge: { ...badge, width: space.xl, height: space.xl, backgroundColor: colors.scrim },
  close: { position: 'absolute', top: space.sm, right: space.sm },
  preview: { height: 180, backgroundColor: colors.field },
});
