import { StyleSheet } from 'react-native';
import { space } from '../theme.js';

export const styles = StyleSheet.create({
  speech: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
  language: { flexGrow: 1, flexBasis: 150 },
});
