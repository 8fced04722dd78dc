import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors } from '../styles/theme.js';

/** A bar filled to `percent`. Without a label it is decoration. */
export function MeterBar({ label, percent, height = 10, tone = 'gold', style }) {
  const meaning = label
    ? { accessible: true, role: 'progressbar', 'aria-label': label, 'aria-valuenow': percent }
    : { 'aria-hidden': true };
  return (
    <View {...meaning} {...(label && { 'aria-valuemin': 0, 'aria-valuemax': 100 })} style={style}>
      <Svg width="100%" height={height}>
        <Rect width="100%" height={height} rx={height / 2} fill={colors.track} />
        <Rect width={`${percent}%`} height={height} rx={height / 2} fill={colors[tone]} />
      </Svg>
    </View>
  );
}
