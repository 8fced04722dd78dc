import '../../locales/i18n.js';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import * as speech from 'expo-speech';
import { AccessibilityInfo, AppState, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore } from 'zustand/vanilla';
import { phone } from '../../platform/testing/expoAudio.js';
import { begin } from '../../session/moves.js';
import { queryClient } from '../../state/library/queries.js';
import { useSettings } from '../../state/ui/settings.js';
import { useListenPlayer } from '../../state/speech/listen.js';
import { speaker, useNarrator } from '../../state/speech/speech.js';
import { colors } from '../../styles/theme.js';
import { SpokenText } from '../study/SpokenText.js';
import { ListenControls } from './ListenControls.js';
import { SpeakButton } from './SpeakButton.js';
import { SpeechNotice } from './SpeechNotice.js';
import { SpeechSettings } from './SpeechSettings.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
  getAvailableVoicesAsync: jest.fn(async () => [
    { identifier: 'emma', name: 'Emma', language: 'en-US' },
    { identifier: 'alice', name: 'Alice', language: 'it-IT' },
  ]),
}));

const { Navigator, Screen } = createNativeStackNavigator();
const CIAO = { text: 'ciao', lang: 'it-IT' };
const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const inApp = (content) => (
  <SafeAreaProvider initialMetrics={METRICS}>
    <QueryClientProvider client={queryClient}>
      <SpeechNotice />
      <NavigationContainer>
        <Navigator>
          <Screen name="Only">{() => content}</Screen>
        </Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  </SafeAreaProvider>
);

// Nothing is awaited after this, so on a slow machine the speaker's watchdog cannot cut in.
async function show(content) {
  render(inApp(content));
  await waitFor(() => expect(speaker.store.getState().voiceStatus).toBe('ready'), {
    timeout: 20_000,
  });
  await act(async () => {});
}

const tell = (source, event, value) =>
  act(() =>
    source.addEventListener.mock.calls
      .filter(([name]) => name === event)
      .forEach(([, listener]) => listener(value)),
  );
const tapSpeak = () => fireEvent.press(screen.getByLabelText('Speak'));

beforeEach(() => {
  jest.clearAllMocks();
  useSettings.setState(useSettings.getInitialState());
});

test('asks for Italian as this platform needs, and stops in the background', async () => {
  await show(<SpeakButton speechKey="word" side={CIAO} label="Speak" />);
  tapSpeak();
  const particular =
    Platform.OS === 'android'
      ? { language: 'it' }
      : { language: 'it-IT', useApplicationAudioSession: false };
  expect(speech.speak).toHaveBeenCalledWith(
    'ciao',
    expect.objectContaining({ voice: 'alice', rate: 1, ...particular }),
  );
  tell(AppState, 'change', 'background');
  expect(speech.stop).toHaveBeenCalledTimes(1);
  tell(AppState, 'change', 'active');
});

test('says where this platform installs a missing voice', async () => {
  await show(<SpeakButton speechKey="word" side={{ text: '猫', lang: 'ja' }} label="Speak" />);
  tapSpeak();
  const place = Platform.OS === 'android' ? 'Install voice data' : 'Spoken Content';
  expect(screen.getByText(new RegExp(`no Japanese voice.*${place}`))).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Dismiss'));
  expect(screen.queryByText(/no Japanese voice/)).toBeNull();
});

test('auto-read keeps quiet while a screen reader is on', async () => {
  const store = createStore(() => begin('flashcards', [{ prompt: CIAO, answer: CIAO }]));
  const session = { store, request: {}, collection: { autoRead: null }, holdNextUntil() {} };
  const Narrated = () => useNarrator(session) && null;
  const showAgain = () => act(() => store.setState(({ turn }) => ({ turn: turn + 1 })));
  await show(<Narrated />);
  useSettings.setState({ autoRead: 'prompt' });
  tell(AccessibilityInfo, 'screenReaderChanged', true);
  showAgain();
  expect(speech.speak).not.toHaveBeenCalled();
  tell(AccessibilityInfo, 'screenReaderChanged', false);
  showAgain();
  expect(speech.speak).toHaveBeenCalledTimes(1);
});

test('the slider stores a tidy rate and reads a sample at it', async () => {
  await show(<SpeechSettings />);
  const slider = screen.getByTestId('slider', { includeHiddenElements: true });
  fireEvent(slider, 'valueChange', 1.2000000476837158);
  fireEvent(slider, 'slidingComplete');
  expect(useSettings.getState().speechRate).toBe(1.2);
  expect(speech.speak.mock.lastCall[1]).toMatchObject({ voice: 'emma', rate: 1.2 });

  const nativeEvent = { actionName: 'increment' };
  fireEvent(screen.getByLabelText('Speech rate'), 'accessibilityAction', { nativeEvent });
  expect(useSettings.getState().speechRate).toBe(1.3);
});

test('the app reloads on Android, and only there, when it comes back to a dead engine', async () => {
  const mount = () => act(async () => speaker.watchVoices()());
  await mount();
  await mount();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  speech.getAvailableVoicesAsync.mockRejectedValueOnce(new Error('Unable to get voices'));
  await mount();
  expect(reloadAppAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  await speech.getAvailableVoicesAsync().catch(() => {});
});

describe('Listen with the screen locked', () => {
  const QUESTIONS = Object.entries({ gatto: 'cat', cane: 'dog' }).map(([prompt, answer]) => ({
    prompt: { text: prompt, lang: 'it' },
    answer: { text: answer, lang: 'en' },
  }));
  const Listening = () => <ListenControls {...useListenPlayer(QUESTIONS)} />;
  let utterance = null;
  let now = 0;

  /** Gives what was heard to its end. No timer fires, as on Android: only native events come. */
  async function pass(seconds) {
    const heard = [];
    for (const end = now + seconds * 1000; now < end; now += 250) {
      await act(async () => phone.tick());
      if (!utterance || now < utterance.endsAt) continue;
      const { text, onDone, useApplicationAudioSession = true } = utterance;
      heard.push(phone.keepsAppRunning() && useApplicationAudioSession ? text : 'cut off');
      utterance = null;
      await act(async () => onDone());
    }
    return heard;
  }

  beforeEach(async () => {
    phone.hasHeadphones = true;
    speech.stop.mockImplementation(async () => (utterance = null));
    speech.speak.mockImplementation((text, options) => {
      utterance = { text, ...options, endsAt: now + 500 };
    });
    await show(null);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    jest.spyOn(performance, 'now').mockImplementation(() => now);
    await act(async () => screen.rerender(inApp(<Listening />)));
    tell(AppState, 'change', 'background');
  });

  afterEach(() => {
    jest.useRealTimers();
    tell(AppState, 'change', 'active');
  });

  test('plays to the end with its time to think, then lets the phone sleep', async () => {
    expect(await pass(3)).toEqual(['gatto']);
    phone.turnLoop();
    expect(await pass(10)).toEqual(['cat', 'cane', 'dog']);
    expect([phone.isPlaying, phone.showsControls()]).toEqual([false, false]);
    expect(await speaker.speak({ key: 'word', ...CIAO })).toEqual({ status: 'cancelled' });
  });

  test.each([
    ['the lock screen', () => phone.pressOnLockScreen('pause')],
    ['the headphones’ button', phone.pressHeadphoneButton],
    ['headphones coming out', phone.unplugHeadphones],
  ])('pauses for %s, and plays on from the lock screen', async (_, pause) => {
    await pass(0.25);
    pause();
    expect(await pass(6)).toEqual([]);
    expect(screen.getByLabelText('Play')).toBeTruthy();
    phone.pressOnLockScreen('play');
    expect(await pass(5)).toEqual(['gatto', 'cat']);
  });

  test('pauses for a call, also once resumed by the headphones, and goes on after it', async () => {
    for (const press of [phone.pressHeadphoneButton, phone.pressHeadphoneButton]) {
      press();
      await pass(0.25);
    }
    const hangUp = phone.takeCall();
    expect(await pass(6)).toEqual([]);
    hangUp();
    expect(await pass(5)).toEqual(['gatto', 'cat']);
  });

  test('left during a call, it stays off when the call ends', async () => {
    const hangUp = phone.takeCall();
    await act(async () => screen.rerender(inApp(null)));
    hangUp();
    expect(await pass(2)).toEqual([]);
    expect([phone.isPlaying, phone.showsControls()]).toEqual([false, false]);
  });

  test('an engine that never answers pauses it, and spares the battery', async () => {
    speech.speak.mockImplementation(() => {});
    utterance = null;
    await pass(20);
    expect(phone.isPlaying).toBe(false);
  });
});

test('a reading stands above its word, which is marked while the reading is said', async () => {
  await show(<SpokenText side={{ text: '焼[や]き', lang: 'ja' }} speechKey="word" />);
  act(() => speaker.store.setState({ speakingKey: 'word', word: { start: 0, end: 4 } }));
  expect(screen.getByLabelText('焼き')).toHaveTextContent('や焼き');
  expect(screen.getByText('焼')).toHaveStyle({ backgroundColor: colors.spokenOnCard });
  expect(screen.getByText('き')).not.toHaveStyle({ backgroundColor: colors.spokenOnCard });
  act(() => speaker.store.setState({ speakingKey: null, word: null }));
});
