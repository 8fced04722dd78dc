import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { SpeechNotice } from '../components/speech/SpeechNotice.js';
import { Toast } from '../components/Toast.js';
import { StartUpScreen } from '../screens/StartUpScreen.js';
import { freshenLibrary } from '../state/account/connection.js';
import { returnToOpenQuestion } from '../state/account/openQuestion.js';
import { speaker } from '../state/speech/speech.js';
import { useStartUp } from '../state/ui/startUp.js';
import { dismissError } from '../state/ui/toast.js';
import { navigationColors } from '../styles/theme.js';
import { FirstScreen } from './FirstScreen.js';
import { linking } from './links.js';
import { Stack } from './Stack.js';

const theme = { ...DarkTheme, colors: navigationColors };

preventAutoHideAsync();

function onNavigate() {
  speaker.dismissSeenNotice();
  dismissError();
  freshenLibrary();
}

export function Root() {
  // Home is drawn while the database opens, and that drawing must not start again once it has.
  const status = useStartUp((state) => (state.status === 'opening' ? 'ready' : state.status));
  const error = useStartUp((state) => state.error);
  const navigation = useNavigationContainerRef();

  if (status === 'starting') return null;
  if (status !== 'ready') return <StartUpScreen error={error} />;
  return (
    <FirstScreen>
      <SpeechNotice>
        <NavigationContainer
          ref={navigation}
          theme={theme}
          linking={linking}
          documentTitle={{ enabled: false }}
          onReady={() => returnToOpenQuestion(navigation)}
          onStateChange={onNavigate}
        >
          <Stack />
        </NavigationContainer>
      </SpeechNotice>
      <Toast />
    </FirstScreen>
  );
}
