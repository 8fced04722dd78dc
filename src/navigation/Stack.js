import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from 'react-error-boundary';
import { Unavailable } from '../components/Unavailable.js';
import { CollectionEditorScreen } from '../screens/CollectionEditorScreen.js';
import { CollectionScreen } from '../screens/CollectionScreen.js';
import { CourseScreen } from '../screens/CourseScreen.js';
import { ItemEditorScreen } from '../screens/ItemEditorScreen.js';
import { ListenScreen } from '../screens/ListenScreen.js';
import { PaywallScreen } from '../screens/PaywallScreen.js';
import { ProgressScreen } from '../screens/ProgressScreen.js';
import { ResultsScreen } from '../screens/ResultsScreen.js';
import { SignInScreen } from '../screens/SignInScreen.js';
import { FaultScreen } from '../screens/StartUpScreen.js';
import { StudyScreen } from '../screens/StudyScreen.js';
import { WelcomeScreen } from '../screens/WelcomeScreen.js';
import { useLibrary } from '../state/library/library.js';
import { useLoadedOnce } from '../state/library/useLoadedOnce.js';
import { useNewDay } from '../state/study/newDay.js';
import { useReducedMotion } from '../state/ui/useReducedMotion.js';
import { guarded } from './guarded.js';
import { Tabs } from './Tabs.js';

const { Navigator, Group, Screen } = createNativeStackNavigator();

/** A screen whose code is fetched when it opens, so that a failed fetch can be tried again. */
function loadedOnDemand(load) {
  return function OnDemandScreen(props) {
    const { data, error, retry } = useLoadedOnce(async () => ({ Loaded: await load() }));
    return data ? <data.Loaded {...props} /> : <Unavailable error={error} onRetry={retry} />;
  };
}

// The deck reader's libraries are large, and most visits never need them.
const ImportScreen = loadedOnDemand(
  async () => (await import('../screens/ImportScreen.js')).ImportScreen,
);

const LIBRARY_SCREENS = {
  Tabs,
  Collection: CollectionScreen,
  CollectionEditor: guarded(CollectionEditorScreen),
  ItemEditor: guarded(ItemEditorScreen),
  Import: guarded(ImportScreen),
  Listen: guarded(ListenScreen),
  ListenToday: ListenScreen,
  Study: StudyScreen,
  Results: ResultsScreen,
  Progress: ProgressScreen,
  Course: CourseScreen,
  Paywall: PaywallScreen,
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
  const hasLibrary = useLibrary() !== null;
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  useNewDay();
  return (
    <Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false, animation }}>
      {hasLibrary ? (
        Object.entries(LIBRARY_SCREENS).map(([name, component]) => (
          <Screen key={name} name={name} component={component} options={OPTIONS[name]} />
        ))
      ) : (
        <Screen name="Welcome" component={WelcomeScreen} />
      )}
      <Group navigationKey={String(hasLibrary)}>
        <Screen name="SignIn" component={SignInScreen} />
        <Screen name="SignUp" component={SignInScreen} />
      </Group>
    </Navigator>
  );
}
