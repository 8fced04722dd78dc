import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../theme.js';

export const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '100%',
    gap: 12,
    padding: space.md,
    borderRadius: radius.panel,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.panelDeep,
    ...shadow,
  },
  tall: { flex: 1, maxHeight: 680 },
  body: { flexGrow: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
