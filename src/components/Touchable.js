import { TouchableRipple } from 'react-native-paper';
import { spaceKeyProps } from '../platform/keyboard';
import { styles } from '../styles/components/Button.styles.js';
import { colors } from '../styles/theme.js';

/** Anything that can be pressed. Takes exactly one child. */
export function Touchable({ role = 'button', disabled = false, onPress, style, ...props }) {
  return (
    <TouchableRipple
      borderless
      role={role}
      disabled={disabled}
      rippleColor={colors.pressed}
      onPress={() => onPress()}
      {...(role !== 'button' && !disabled && spaceKeyProps(onPress))}
      style={[styles.touchable, style]}
      {...props}
    />
  );
}
