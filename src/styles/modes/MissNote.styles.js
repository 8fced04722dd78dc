import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme.js';

export const styles = StyleSheet.create({
  note: {
    flexGrow: 0,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.panelDeep,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: space.sm,
  },
});
