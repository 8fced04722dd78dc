import { TouchableRipple } from 'react-native-paper';
import { spaceKeyProps } from '../platform/keyboard';
import { colors } from '../styles/theme.js';

/** Anything that can be pressed. Takes exactly one child. */
export function Touchable({ role = 'button', disabled = false, onPress, ...props }) {
  return (
    <TouchableRipple
      borderless
      role={role}
      disabled={disabled}
      rippleColor={colors.pressed}
      onPress={() => onPress()}
      {...(role !== 'button' && !disabled && spaceKeyProps(onPress))}
      {...props}
    />
  );
}
