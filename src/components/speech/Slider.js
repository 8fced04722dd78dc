import NativeSlider from '@react-native-community/slider';
import { styles } from '../../styles/components/Speech.styles.js';
import { colors } from '../../styles/theme.js';

export function Slider({ label, range, value, valueText, onChange, onSettle }) {
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={range.min}
      maximumValue={range.max}
      step={range.step}
      value={value}
      tapToSeek
      minimumTrackTintColor={colors.gold}
      maximumTrackTintColor={colors.fieldBorder}
      thumbTintColor={colors.gold}
      // Native floats arrive as 1.2000000476837158.
      onValueChange={(next) => onChange(Number(next.toFixed(2)))}
      onSlidingComplete={() => onSettle?.()}
      style={styles.slider}
    />
  );
}
