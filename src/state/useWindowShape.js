import { useWindowDimensions } from 'react-native';
import { size } from '../styles/theme.js';

const SHORT = 500;

/** `isWide` has room for two columns; `isShort` is a phone on its side; `isRail` has its tabs at the left. */
export function useWindowShape() {
  const { width, height, fontScale } = useWindowDimensions();
  const isShort = height < SHORT && width > height;
  const isWide = width / Math.max(1, fontScale) >= size.twoColumns;
  return { width, height, isShort, isWide, isRail: isWide && width > height };
}
