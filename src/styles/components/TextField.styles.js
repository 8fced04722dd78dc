import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../theme.js';

export const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: { minHeight: size.control, backgroundColor: colors.field },
  multiline: { maxHeight: 200 },
  multilineContent: { paddingTop: 13, paddingBottom: 13 },
  searchContent: { marginLeft: 28 },
  searchIcon: {
    position: 'absolute',
    left: 12,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  picker: {
    minHeight: size.control,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
});
