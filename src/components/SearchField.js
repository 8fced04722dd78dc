import { TextInput, View } from 'react-native';
import { styles } from '../styles/components/TextField.styles.js';
import { colors } from '../styles/theme.js';
import { Icon } from './Icon.js';

/** Home has one, so it does without Paper's field, whose code can then load after Home. */
export function SearchField({ label, ...props }) {
  return (
    <View>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.gold}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, styles.search]}
        {...props}
      />
      <View style={styles.searchIcon}>
        <Icon name="magnify" tone="muted" />
      </View>
    </View>
  );
}
