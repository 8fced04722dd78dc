import { StyleSheet } from 'react-native';
import { space } from '../theme.js';

export const styles = StyleSheet.create({
  controls: { gap: space.sm },
  ratings: { flexDirection: 'row', gap: space.sm },
  rating: { flex: 1, gap: space.xs },
  tall: { minHeight: 60 },
});
