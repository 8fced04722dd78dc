import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { SpeechNotice } from '../components/speech/SpeechNotice.js';
import { Toast } from '../components/Toast.js';
import { StartUpScreen } from '../screens/StartUpScreen.js';
import { freshenLibrary } from '../state/account/connection.js';
import { returnToOpenQuestion } from '../state/account/openQuestion.js';
import { speaker } from '../state/speech/speech.js';
import { useStartUp } from '../state/ui/startUp.js';
import { dismissError } from '../state/ui/toast.js';
import { navigationColors } from '../styles/theme.js';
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
  const { status, error } = useStartUp();
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    if (status !== 'starting') hide();
  }, [status]);

  if (status === 'starting') return null;
  if (status !== 'ready') return <StartUpScreen error={error} />;
  return (
    <>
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
    </>
  );
}
