import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { styles } from '../styles/components/Button.styles.js';
import { colors } from '../styles/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const TONES = { primary: 'ink', secondary: 'ink', right: 'ink', quiet: 'figure' };

/** Unlike Paper's own button, its label wraps under large system type. */
export function Button({ label, icon, kind = 'primary', busy, disabled, style, ...props }) {
  const tone = TONES[kind] ?? 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      style={[styles.button, styles[kind], disabled && styles.disabled, style]}
      {...props}
    >
      <View style={styles.content}>
        {busy && <ActivityIndicator color={colors[tone]} aria-hidden />}
        {!busy && icon && <Icon name={icon} tone={tone} />}
        <AppText variant="strong" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export const IconButton = memo(function IconButton({
  label,
  icon,
  kind = 'quiet',
  disabled,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles.iconOnly, styles[kind], disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={24} tone={TONES[kind] ?? 'text'} />
    </Touchable>
  );
});
