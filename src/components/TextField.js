import { useId } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useErrorAnnouncement } from '../state/ui/useErrorAnnouncement.js';
import { styles } from '../styles/components/TextField.styles.js';
import { layout } from '../styles/layout.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

// The control carries the label as its name, so a screen reader need not hear it twice.
const FieldLabel = ({ children }) => (
  <AppText variant="figure" aria-hidden>
    {children}
  </AppText>
);

export function TextField({
  label,
  error,
  hint,
  accessory,
  multiline,
  style,
  inputStyle,
  ...props
}) {
  const noteId = useId();
  useErrorAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={[styles.field, style]}>
      <FieldLabel>{label}</FieldLabel>
      <View style={layout.row}>
        <View style={layout.fill}>
          <TextInput
            mode="outlined"
            dense
            multiline={multiline}
            error={Boolean(error)}
            aria-label={label}
            accessibilityHint={error ?? hint}
            // A field that grows lets iOS scroll the form to its caret.
            scrollEnabled={!multiline}
            aria-invalid={Boolean(error)}
            aria-describedby={error || hint ? noteId : undefined}
            style={[styles.input, inputStyle]}
            contentStyle={multiline && styles.multilineContent}
            {...props}
          />
        </View>
        {accessory}
      </View>
      {error ? (
        <AppText id={noteId} role="alert" aria-live="polite" variant="caption" tone="wrong">
          {error}
        </AppText>
      ) : hint ? (
        <AppText id={noteId} variant="caption">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** Looks like a field, and opens a list to choose from. */
export function PickerField({ label, value, onPress, style }) {
  const valueId = useId();
  return (
    <View style={[styles.field, style]}>
      <FieldLabel>{label}</FieldLabel>
      {/* The button lies over the value, so that its name stays the label that users see and say. */}
      <View style={styles.picker}>
        <AppText id={valueId} aria-hidden style={layout.fill}>
          {value}
        </AppText>
        <Icon name="chevron-down" tone="muted" />
        <Touchable
          aria-label={label}
          aria-describedby={valueId}
          accessibilityHint={value}
          onPress={onPress}
          style={styles.pickerButton}
        >
          <View />
        </Touchable>
      </View>
    </View>
  );
}
