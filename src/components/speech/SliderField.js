import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Slider } from './Slider';

/** A slider over `range`, `{ min, max, step }`, under its label and value. Children stand beside it. */
export function SliderField({ children, ...slider }) {
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <View aria-hidden style={[layout.row, layout.spread]}>
          <AppText style={layout.shrink}>{slider.label}</AppText>
          <AppText variant="strong" tone="figure">
            {slider.valueText}
          </AppText>
        </View>
        <Slider {...slider} />
      </View>
      {children}
    </View>
  );
}
