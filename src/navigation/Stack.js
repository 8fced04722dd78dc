import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from 'react-error-boundary';
import { FaultScreen } from '../screens/StartUpScreen.js';
import { WelcomeScreen } from '../screens/WelcomeScreen.js';
import { useAccount } from '../state/account/account.js';
import { useReducedMotion } from '../state/ui/useReducedMotion.js';
import { guarded } from './guarded.js';
import { later } from './later.js';
import { Tabs } from './Tabs.js';

const { Navigator, Group, Screen } = createNativeStackNavigator();

const ListenScreen = later('ListenScreen');
const SignInScreen = later('SignInScreen');

const LIBRARY_SCREENS = {
  Tabs,
  Collection: later('CollectionScreen'),
  CollectionEditor: guarded(later('CollectionEditorScreen')),
  ItemEditor: guarded(later('ItemEditorScreen')),
  Import: guarded(later('ImportScreen')),
  Listen: guarded(ListenScreen),
  ListenToday: ListenScreen,
  Study: later('StudyScreen'),
  Results: later('ResultsScreen'),
  Progress: later('ProgressScreen'),
  Course: later('CourseScreen'),
  Paywall: later('PaywallScreen'),
};

// A swipe rates a card or moves a slider; it must not leave the screen.
const OPTIONS = {
  Study: { gestureEnabled: false },
  Listen: { fullScreenGestureEnabled: false },
  ListenToday: { fullScreenGestureEnabled: false },
};

function screenLayout({ navigation, children }) {
  const renderFault = ({ resetErrorBoundary }) => (
    <FaultScreen onRecover={navigation.canGoBack() ? navigation.goBack : resetErrorBoundary} />
  );
  return <ErrorBoundary fallbackRender={renderFault}>{children}</ErrorBoundary>;
}

export function Stack() {
  const hasEntered = useAccount((account) => account.hasEntered);
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return (
    <Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false, animation }}>
      {hasEntered ? (
        Object.entries(LIBRARY_SCREENS).map(([name, component]) => (
          <Screen key={name} name={name} component={component} options={OPTIONS[name]} />
        ))
      ) : (
        <Screen name="Welcome" component={WelcomeScreen} />
      )}
      <Group navigationKey={String(hasEntered)}>
        <Screen name="SignIn" component={SignInScreen} />
        <Screen name="SignUp" component={SignInScreen} />
      </Group>
    </Navigator>
  );
}
