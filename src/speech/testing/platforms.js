import { createSynthesiser } from './synthesiser.js';

// Each platform acts as expo-speech 57's source for it does, traps included. It is given `device`:
// `voices`, the first of which is the default, and `startMs`, which may be Infinity.

const ANDROID_INPUT_LIMIT = 4000;
const CHROME_NETWORK_LIMIT_MS = 14_000;

const languageOf = (tag) => tag.split(/[-_]/)[0];
const withLength = (word) => ({ charIndex: word.index, charLength: word[0].length });
const named = (voices, id) => voices.find((voice) => voice.identifier === id);

function byLanguage(voices, tag) {
  const speaks = (voice) => tag && languageOf(voice.language) === languageOf(tag);
  return voices.find((voice) => voice.language === tag) ?? voices.find(speaks) ?? voices[0];
}

function whenStarted({ startMs }, action) {
  if (startMs !== Infinity) setTimeout(action, startMs);
}

function android(device) {
  const synthesiser = createSynthesiser({ wordEvent: withLength });
  let waiting = [];
  let rate = 1;
  const whenReady = (action) => (waiting ? waiting.push(action) : action());
  whenStarted(device, () => {
    const actions = waiting;
    waiting = null;
    actions.forEach((action) => action());
  });

  function speakOut(text, options) {
    const { voices } = device;
    rate = options.rate ?? rate;
    const voice =
      named(voices, options.voice) ??
      voices.find(({ language }) => languageOf(language) === options.language) ??
      voices[0];
    synthesiser.enqueue({ text, options, voice, rate, failsWith: 'onError' });
  }

  const speech = {
    getAvailableVoicesAsync: () => new Promise((give) => whenReady(() => give(device.voices))),
    speak(text, options) {
      if (text.length <= ANDROID_INPUT_LIMIT) whenReady(() => speakOut(text, options));
    },
    stop: async () => synthesiser.flush().forEach((one) => synthesiser.report(one, 'onStopped')),
  };
  return { synthesiser, speech };
}

function ios(device) {
  const synthesiser = createSynthesiser({ wordEvent: withLength });
  const started = new Promise((resolve) => whenStarted(device, resolve));

  const speech = {
    getAvailableVoicesAsync: () => started.then(() => device.voices),
    speak(text, options) {
      const { voices, silentSwitchOn } = device;
      const voice = options.voice
        ? named(voices, options.voice)
        : byLanguage(voices, options.language);
      const isMuted = silentSwitchOn && options.useApplicationAudioSession !== false;
      if (voice && !isMuted) synthesiser.enqueue({ text, options, voice, rate: options.rate ?? 1 });
    },
    stop: async () => synthesiser.flush().forEach((one) => synthesiser.report(one, 'onDone')),
  };
  return { synthesiser, speech };
}

function web(device) {
  const synthesiser = createSynthesiser({
    wordEvent: (word) => ({ name: 'word', charIndex: word.index }),
    cutAfterMs: (voice) => (voice.localService === false ? CHROME_NETWORK_LIMIT_MS : Infinity),
  });
  const listeners = new Set();
  let voices = [];
  let onvoiceschanged = null;

  function announceVoices() {
    voices = device.voices;
    listeners.forEach((listener) => listener());
    onvoiceschanged?.();
  }
  if (device.voices.length > 0) whenStarted(device, announceVoices);

  const getVoices = async () =>
    voices.length > 0 ? voices : new Promise((give) => (onvoiceschanged = () => give(voices)));

  const speech = {
    getAvailableVoicesAsync: getVoices,
    async speak(text, options) {
      const voice = options.voice
        ? (named(await getVoices(), options.voice) ?? voices[0])
        : byLanguage(device.voices, options.language);
      synthesiser.enqueue({ text, options, voice, rate: options.rate ?? 1, failsWith: 'onError' });
    },
    async stop() {
      const [first] = synthesiser.flush();
      if (first) synthesiser.report(first, 'onError');
    },
  };
  function watch(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  return { synthesiser, speech, watch, announceVoices };
}

export const PLATFORMS = { android, ios, web };
