import { Platform, StyleSheet } from 'react-native';
import { colors, radius, size, space, type } from '../theme.js';

const outline = { borderRadius: radius.control, borderWidth: 1, borderColor: colors.fieldBorder };

export const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: { minHeight: size.control, backgroundColor: colors.field },
  paragraph: { minHeight: 96 },
  multilineContent: {
    paddingTop: 13,
    paddingBottom: 13,
    // On a phone the field grows with its text unasked.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  search: { ...type.body, ...outline, color: colors.text, paddingLeft: 44, paddingRight: space.md },
  searchIcon: {
    position: 'absolute',
    left: 12,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pickerButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radius.control,
  },
  picker: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    ...outline,
    backgroundColor: colors.field,
  },
});
