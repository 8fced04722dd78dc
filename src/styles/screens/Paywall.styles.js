import { StyleSheet } from 'react-native';
import { colors, space } from '../theme.js';

export const styles = StyleSheet.create({
  tiers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tier: { flexGrow: 1, flexBasis: 280, maxWidth: '100%', gap: 12, borderWidth: 2 },
  needed: { borderColor: colors.gold, backgroundColor: colors.panelDeep },
});
