import { Platform } from 'react-native';

// Stands in for expo-audio, as version 57's Kotlin and Swift sources act, traps included. `phone` is
// the system's side of it.

const isAndroid = Platform.OS === 'android';
const listeners = new Set();

const status = () => ({
  playing: phone.isPlaying,
  timeControlStatus: phone.isPlaying ? 'playing' : 'paused',
});

/** Events cross from the native side, so they may arrive after the next order. */
function emit(event = status()) {
  Promise.resolve().then(() => listeners.forEach((listener) => listener(event)));
}

function setPlaying(isPlaying) {
  if (isPlaying === phone.isPlaying) return;
  phone.isPlaying = isPlaying;
  if (isAndroid && !isPlaying) phone.hasFocus = false;
  emit();
}

const player = {
  loop: false,
  get currentStatus() {
    return status();
  },
  addListener: (_, listener) => listeners.add(listener),
  play() {
    if (phone.isInCall && !isAndroid) throw new Error('Session activation failed');
    phone.hasFocus = phone.mode.interruptionMode !== 'mixWithOthers';
    setPlaying(true);
  },
  pause: () => setPlaying(false),
  setActiveForLockScreen(isActive, metadata) {
    phone.metadata = isActive ? metadata : null;
    // iOS never removes the handlers that it adds.
    if (isActive) phone.buttonHandlers = isAndroid ? 1 : phone.buttonHandlers + 1;
  },
};

export const createAudioPlayer = () => player;

export async function setAudioModeAsync(mode) {
  phone.mode = mode;
}

export const phone = {
  mode: { interruptionMode: 'mixWithOthers' },
  metadata: null,
  isPlaying: false,
  isInCall: false,
  hasFocus: false,
  hasHeadphones: true,
  buttonHandlers: 0,

  showsControls: () => phone.metadata !== null && phone.mode.interruptionMode === 'doNotMix',

  keepsAppRunning() {
    const { shouldPlayInBackground, playsInSilentMode } = phone.mode;
    const isEntitled = isAndroid ? phone.showsControls() : playsInSilentMode;
    return Boolean(phone.isPlaying && player.loop && shouldPlayInBackground && isEntitled);
  },

  tick: () => phone.isPlaying && emit(),

  /** On iOS the loop is a queue of copies, and may wait between two. */
  turnLoop: () =>
    isAndroid || emit({ playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' }),

  /** The lock screen's buttons go straight to the native player. */
  pressOnLockScreen: (button) => phone.showsControls() && setPlaying(button === 'play'),

  pressHeadphoneButton() {
    for (let handler = 0; handler < phone.buttonHandlers; handler += 1) {
      phone.pressOnLockScreen(phone.isPlaying ? 'pause' : 'play');
    }
  },

  unplugHeadphones() {
    phone.hasHeadphones = false;
    if (!isAndroid) setPlaying(false);
  },

  /** Gives the function that ends the call. Android tells only an app that holds the audio focus. */
  takeCall() {
    const isInterrupted = phone.isPlaying && (phone.hasFocus || !isAndroid);
    phone.isInCall = true;
    if (isInterrupted) setPlaying(false);
    return () => {
      phone.isInCall = false;
      if (isInterrupted) setPlaying(true);
    };
  },
};
