import { StyleSheet } from 'react-native';

export const readingSize = { share: 0.5, smallest: 11 };

export const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', maxWidth: '100%' },
  centred: { justifyContent: 'center' },
  cell: { alignItems: 'center', maxWidth: '100%' },
});
