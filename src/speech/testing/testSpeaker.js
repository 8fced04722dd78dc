import { createEngine } from '../engine.js';
import { createSpeaker } from '../speaker.js';
import { PLATFORMS } from './platforms.js';

export const testVoice = (identifier, language, rest = {}) => ({
  identifier,
  name: identifier,
  language,
  quality: 'Default',
  ...rest,
});

export const VOICES = [
  testVoice('default', 'af-ZA'),
  testVoice('samantha', 'en-US'),
  testVoice('daniel', 'en-GB'),
  testVoice('luca', 'it-IT'),
  testVoice('alice', 'it-IT', { quality: 'Enhanced' }),
  testVoice('tingting', 'zh-CN'),
  testVoice('de-network', 'de-DE', { localService: false }),
];

/** The real speaker on a test platform. `device` and `settings` may be changed as a test goes. */
export function testSpeaker(os, { settings: chosen, ...hardware } = {}) {
  const device = { voices: VOICES, startMs: 0, isOnline: true, silentSwitchOn: true, ...hardware };
  const settings = {
    speechRate: 1,
    voices: {},
    networkVoices: null,
    autoRead: 'off',
    readOptions: false,
    readNotes: false,
    listenPauseSeconds: 3,
    noticedLanguages: [],
    ...chosen,
  };
  const { synthesiser, announceVoices, ...platform } = PLATFORMS[os](device);
  const getSettings = () => settings;
  const speaker = createSpeaker({
    engine: createEngine({
      ...platform,
      os,
      isOnline: () => device.isOnline,
      deviceTag: () => 'af-ZA',
      ...device.overrides,
    }),
    getSettings,
    updateSettings: (changes) => Object.assign(settings, changes),
  });
  speaker.watchVoices();

  return {
    ...synthesiser,
    speaker,
    device,
    settings,
    getSettings,
    getAutoRead: () => null,
    phrase: (name, values = {}) => ({
      text: [name, ...Object.values(values)].join(' '),
      lang: 'en',
    }),
    texts: () => synthesiser.heard.map((utterance) => utterance.text),

    /** As when the learner leaves to manage the device's voices, and comes back. */
    changeVoices(voices) {
      speaker.setInBackground(true);
      device.voices = voices;
      announceVoices?.();
      speaker.setInBackground(false);
    },
  };
}

/** What a request has come to after a long while of virtual `time`. */
export async function outcomeOf(time, request) {
  await time.pass(900_000);
  return Promise.race([request, { status: 'still pending' }]);
}

/** A test speaker whose engine has had its first moment. `say` gives a request's outcome. */
export async function startedSpeaker(time, os, options) {
  const rig = testSpeaker(os, options);
  await time.pass(1);
  return {
    ...rig,
    say: (request) => outcomeOf(time, rig.speaker.speak(request)),
    state: rig.speaker.store.getState,
    voicesHeard: () => rig.heard.map((utterance) => utterance.voice),
  };
}
