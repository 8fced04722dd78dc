import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';

// A locked phone runs an app only while it plays audio, and speech with its gaps does not count. So
// a quiet track plays in a loop. The lock screen, headphones and calls all act on that track, and
// whoever holds it follows.

const TICK_MS = 250;
const IN_POCKET = { shouldPlayInBackground: true, interruptionMode: 'doNotMix' };
const AT_REST = { shouldPlayInBackground: false, interruptionMode: 'mixWithOthers' };

const isAndroid = Platform.OS === 'android';
const isExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
const setMode = (mode) => setAudioModeAsync({ playsInSilentMode: true, ...mode });
// Not `playing`, which on iOS is also false while the loop waits for its next turn.
const runs = (status) => status.timeControlStatus !== 'paused';

let track = null;
let holder = null;
let isRunning = false;
let hasControls = false;
let hadHeadphones = false;

/** expo-audio 57 does this by itself on iOS only. */
async function pauseIfUnplugged() {
  // Imported late, since it throws in Expo Go.
  const { isHeadphonesConnected } = await import('react-native-device-info');
  const hasHeadphones = await isHeadphonesConnected();
  if (hadHeadphones && !hasHeadphones) track.pause();
  hadHeadphones = hasHeadphones;
}

function follow(status) {
  // An event may be older than our own last order, so the track itself has the last word.
  if (runs(status) !== isRunning && runs(track.currentStatus) !== isRunning) {
    isRunning = !isRunning;
    hadHeadphones = false;
    if (!isRunning) holder?.onPause();
    else if (holder) holder.onPlay();
    // The system resumes the track after a call, even if nobody is listening any more.
    else track.pause();
  }
  if (!isRunning) return;
  holder?.onTick();
  if (isAndroid) pauseIfUnplugged();
}

function createTrack() {
  const player = createAudioPlayer(require('../../assets/quiet.wav'), { updateInterval: TICK_MS });
  player.loop = true;
  player.addListener('playbackStatusUpdate', follow);
  return player;
}

function stopTrack() {
  isRunning = false;
  track.pause();
}

function showControls(metadata) {
  if (!hasControls) track.setActiveForLockScreen(true, metadata, { isLiveStream: true });
  hasControls = true;
}

// On iOS every showing adds a handler for the headphones' button, and two undo each other. So there
// the controls are shown once, and go out of sight with the audio mode.
function hideControls() {
  if (!isAndroid) return;
  track.setActiveForLockScreen(false);
  hasControls = false;
}

function hold({ metadata, onPlay, onPause, onTick }) {
  let isPlaying = false;
  const own = {
    onPlay,
    onTick,
    onPause() {
      isPlaying = false;
      onPause();
    },
  };
  holder = own;
  track ??= createTrack();

  function start() {
    if (holder !== own) return;
    showControls(metadata);
    onPlay();
  }
  // If the mode is refused, Listen still plays while the screen is on.
  setMode(IN_POCKET).then(start, start);

  return {
    setPlaying(isNow) {
      if (holder !== own || isNow === isPlaying) return;
      isPlaying = isNow;
      if (!isNow) return stopTrack();
      try {
        // Also after the lock screen's Play, which takes no audio focus and so would miss a call.
        track.play();
      } catch {
        // iOS refuses during a call.
        own.onPause();
      }
    },

    release() {
      if (holder !== own) return;
      holder = null;
      stopTrack();
      hideControls();
      setMode(AT_REST).catch(() => {});
    },
  };
}

/**
 * Keeps the app running behind a locked screen until `release()`. `onPlay` is called once sound may
 * start, and then, like `onPause`, on the system's orders. `onTick` comes four times a second while
 * playing. Null in Expo Go, which has no background audio.
 */
export const holdLockScreen = isExpoGo ? null : hold;
