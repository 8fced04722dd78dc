import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Text } from 'react-native-svg';
import { seededRandom } from '../../rules/random.js';
import { colors, fonts } from '../../styles/theme.js';

const STAR_COUNT = 28;
const random = seededRandom(7);
const STARS = Array.from({ length: STAR_COUNT }, () => [random(), random(), 0.8 + random()]);

/** A target's colour: gold in play, then by its verdict, and dull if it has none. */
export const targetColor = (verdict, outcome) =>
  colors[verdict ?? (outcome ? 'fieldBorder' : 'gold')];

/** Puts shapes, drawn around the origin, at a place on the field. */
export function Placed({ x, y, scale = 1, turn = 0, ...props }) {
  const [cos, sin] = [scale * Math.cos(turn), scale * Math.sin(turn)];
  return <G transform={[cos, sin, -sin, cos, x, y]} {...props} />;
}

export const Stars = memo(function Stars({ width, height }) {
  return STARS.map(([x, y, radius], index) => (
    <Circle key={index} cx={x * width} cy={y * height} r={radius} fill={colors.track} />
  ));
});

export function Letter({ index }) {
  const { t } = useTranslation();
  return (
    <Text y={8} fontSize={23} fontFamily={fonts.heavy} textAnchor="middle" fill={colors.ink}>
      {t('games.arcade.letters')[index]}
    </Text>
  );
}
