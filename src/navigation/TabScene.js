import { useIsFocused } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import { layout } from '../styles/layout.js';

/** A browser keeps the other tabs in the page, where the Tab key would reach their controls. */
export function TabScene({ children }) {
  const isBehind = !useIsFocused() && Platform.OS === 'web';
  return <View style={[layout.fill, isBehind && { visibility: 'hidden' }]}>{children}</View>;
}
