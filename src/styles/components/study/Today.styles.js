import { StyleSheet } from 'react-native';
import { colors } from '../../theme.js';

const BUTTON_HEIGHT = 56;

export const styles = StyleSheet.create({
  panel: { borderColor: colors.gold, backgroundColor: colors.panelDeep, gap: 10 },
  done: { borderColor: colors.right },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tall: { minHeight: BUTTON_HEIGHT },
  square: { width: BUTTON_HEIGHT },
});
