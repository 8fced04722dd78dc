import NativeSlider from '@react-native-community/slider';
import { View } from 'react-native';
import { styles } from '../../styles/components/speech/Speech.styles.js';
import { colors } from '../../styles/theme.js';

const STEPS = { increment: 1, decrement: -1 };

export function Slider({ label, range, value, valueText, onChange, onSettle }) {
  // Native floats arrive as 1.2000000476837158.
  const change = (next) => onChange(Number(next.toFixed(2)));
  function adjust({ nativeEvent: { actionName } }) {
    change(Math.min(range.max, Math.max(range.min, value + STEPS[actionName] * range.step)));
  }
  // The native slider passes no name or value on to VoiceOver, so the view around it speaks.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      accessibilityActions={Object.keys(STEPS).map((name) => ({ name }))}
      onAccessibilityAction={adjust}
    >
      <NativeSlider
        aria-hidden
        testID="slider"
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        value={value}
        tapToSeek
        minimumTrackTintColor={colors.gold}
        maximumTrackTintColor={colors.fieldBorder}
        thumbTintColor={colors.gold}
        onValueChange={change}
        onSlidingComplete={() => onSettle?.()}
        style={styles.slider}
      />
    </View>
  );
}
