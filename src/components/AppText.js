import { Text } from 'react-native';
import { styles } from '../styles/components/AppText.styles.js';
import { colors } from '../styles/theme.js';

/** `variant` names a style in the theme's `type`, `tone` a colour, and `level` makes a heading. */
export function AppText({ variant = 'body', tone, level, style, ...props }) {
  return (
    <Text
      style={[styles.base, styles[variant], tone && { color: colors[tone] }, style]}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
    />
  );
}
