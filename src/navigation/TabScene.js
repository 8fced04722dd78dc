import { useIsFocused } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import { useLibraryStore } from '../state/library/library.js';
import { layout } from '../styles/layout.js';

/** A browser keeps the other tabs in the page, where the Tab key would reach their controls. */
export function TabScene({ children }) {
  const isBehind = !useIsFocused() && Platform.OS === 'web';
  // What one account typed in a tab is not for the next.
  const accountSwitches = useLibraryStore((state) => state.accountSwitches);
  return (
    <View key={accountSwitches} style={[layout.fill, isBehind && { visibility: 'hidden' }]}>
      {children}
    </View>
  );
}
