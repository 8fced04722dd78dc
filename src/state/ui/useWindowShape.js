import { useWindowDimensions } from 'react-native';
import { size } from '../../styles/theme.js';

const SHORT = 500;
const LOW = 680;

/**
 * `isWide` has room for two columns, and `isRail` has its tabs at the left. `isShort` is a phone on
 * its side; `isLow` is that, or a small one upright.
 */
export function useWindowShape() {
  const { width, height, fontScale } = useWindowDimensions();
  const isShort = height < SHORT && width > height;
  const isWide = width / Math.max(1, fontScale) >= size.twoColumns;
  return { width, height, isShort, isLow: height < LOW, isWide, isRail: isWide && width > height };
}
