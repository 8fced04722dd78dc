import GLYPHS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { Text } from 'react-native';
import { styles } from '../styles/components/AppText.styles.js';
import { colors } from '../styles/theme.js';

const UNKNOWN = GLYPHS['help'];

/** Decoration only: the control or text beside it carries the name. */
export function Icon({ name, size = 22, tone = 'text' }) {
  const style = [styles.icon, { fontSize: size, color: colors[tone] }];
  return (
    <Text aria-hidden allowFontScaling={false} style={style}>
      {String.fromCodePoint(GLYPHS[name] ?? UNKNOWN)}
    </Text>
  );
}
