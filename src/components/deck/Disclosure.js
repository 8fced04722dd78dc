import { useState } from 'react';
import { View } from 'react-native';
import { styles } from '../../styles/components/deck/Import.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';

/** Open as `opensItself` says, until the user decides. */
export function Disclosure({ label, icon, tone = 'figure', opensItself = false, children }) {
  const [choice, setChoice] = useState(null);
  const isOpen = choice ?? opensItself;
  return (
    <View style={styles.disclosure}>
      <Touchable
        aria-label={label}
        aria-expanded={isOpen}
        onPress={() => setChoice(!isOpen)}
        style={styles.disclosureHead}
      >
        <View style={layout.row}>
          <Icon name={icon} tone={tone} />
          <AppText variant="strong" style={layout.fill}>
            {label}
          </AppText>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
        </View>
      </Touchable>
      {isOpen && <View style={styles.disclosureBody}>{children}</View>}
    </View>
  );
}
