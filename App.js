// Loaded now, because a screen reader must know of the live region before anything is put in it.
import './src/platform/announce';
import './src/locales/i18n.js';
// These load while the database opens, rather than after it.
import './src/navigation/Stack.js';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Root } from './src/navigation/Root.js';
import { queryClient } from './src/state/library/queries.js';
import { paperTheme } from './src/styles/theme.js';

export function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider theme={paperTheme}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <Root />
        </QueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
