import { View } from 'react-native';
import { styles } from '../styles/components/Choice.styles.js';
import { layout } from '../styles/layout.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

function Chip({ label, icon, checked, ...props }) {
  const tone = checked ? 'ink' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-checked={checked}
      style={[styles.chip, checked && styles.chipOn]}
      {...props}
    >
      <View style={styles.chipContent}>
        {icon && <Icon name={checked ? 'check-bold' : icon} size={18} tone={tone} />}
        <AppText variant="strong" tone={tone} style={layout.shrink}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** One of a few `{ value, label }` options, side by side. */
export function Segments({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.segments, style]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function SwitchChip({ value, onChange, ...props }) {
  return <Chip role="switch" checked={value} onPress={() => onChange(!value)} {...props} />;
}

function Caption({ label, hint }) {
  return (
    <View style={layout.fill}>
      <AppText>{label}</AppText>
      {hint ? (
        <AppText variant="caption" style={layout.startText}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function SwitchRow({ label, hint, value, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.switchRow}
    >
      <View style={layout.row}>
        <Caption label={label} hint={hint} />
        <Icon
          name={value ? 'toggle-switch' : 'toggle-switch-off'}
          size={48}
          tone={value ? 'gold' : 'fieldBorder'}
        />
      </View>
    </Touchable>
  );
}

/** A row in a list of things to choose from. Children stand at its end. */
export function ChoiceRow({ label, hint, selected = false, style, children, ...props }) {
  return (
    <Touchable
      aria-current={selected}
      accessibilityState={{ selected }}
      style={[styles.listRow, selected && styles.listRowOn, style]}
      {...props}
    >
      <View style={layout.row}>
        <Caption label={label} hint={hint} />
        {children}
        {selected && <Icon name="check-bold" tone="gold" />}
      </View>
    </Touchable>
  );
}
