import { TouchableRipple } from 'react-native-paper';
import { spaceKeyProps } from '../platform/keyboard';
import { useTapGuard } from '../state/ui/useTapGuard.js';
import { styles } from '../styles/components/Button.styles.js';
import { colors } from '../styles/theme.js';

/** Anything that can be pressed. Takes exactly one child. */
export function Touchable({ role = 'button', disabled = false, once, onPress, style, ...props }) {
  const press = useTapGuard(onPress, { once });
  return (
    <TouchableRipple
      borderless
      role={role}
      disabled={disabled}
      rippleColor={colors.pressed}
      onPress={press}
      {...(role !== 'button' && !disabled && spaceKeyProps(onPress))}
      style={[styles.touchable, style]}
      {...props}
    />
  );
}
