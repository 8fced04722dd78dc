import { View } from 'react-native';
import { styles } from '../../styles/components/library/ItemFilters.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';

/** A filter or a tag. It is drawn slimmer than its target, so that a row of them stays quiet. */
export function Pill({ label, icon, isOn = false, ...props }) {
  const tone = isOn ? 'ink' : 'text';
  return (
    <Touchable aria-label={label} style={styles.target} {...props}>
      <View style={[styles.pill, isOn && styles.pillOn]}>
        <AppText variant="figure" tone={tone} dir="auto" style={layout.shrink}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}
