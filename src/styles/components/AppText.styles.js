import { StyleSheet } from 'react-native';
import { colors, type } from '../theme.js';

export const styles = StyleSheet.create({
  base: { color: colors.text },
  ...type,
});
