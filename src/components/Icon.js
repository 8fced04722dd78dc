import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../styles/theme.js';

/** Decoration only: the control or text beside it carries the name. */
export function Icon({ name, size = 22, tone = 'text' }) {
  return <MaterialDesignIcons name={name} size={size} color={colors[tone]} aria-hidden />;
}
