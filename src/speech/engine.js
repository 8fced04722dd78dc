import { readTag } from '../rules/speech/voices.js';

const ignore = () => {};

const PLATFORMS = {
  android: {
    // The whole string is taken as a language, so "it-IT" would be read in the device's own.
    optionsFor: (tag) => ({ language: tag && readTag(tag).language }),
    // Until the voice list comes the engine is starting, and stop() misses what it was handed.
    traits: { voiceListWaitMs: 12_000, needsVoiceList: true, hidesFallback: true },
  },
  ios: {
    // With a session of its own, speech plays with the silent switch on. Only the app's session
    // goes on with the screen locked.
    optionsFor: (tag, inPocket) => ({ language: tag, useApplicationAudioSession: inPocket }),
    traits: { voiceListWaitMs: 3000 },
  },
  web: {
    optionsFor: (tag) => ({ language: tag }),
    // Only the list tells which voices are local, so it is worth a long wait.
    traits: { voiceListWaitMs: 12_000, cutsNetworkVoices: true },
    // speak() looks up its voice asynchronously, so a stop() in the same tick misses it.
    handsOverLate: true,
  },
};

/**
 * Puts one platform's expo-speech (`speech`) behind the calls that the speaker needs. `device`
 * overrides the answers below where the platform knows better.
 */
export function createEngine({ speech, os, ...device }) {
  const { optionsFor, traits, handsOverLate } = PLATFORMS[os];
  let handover = null;
  let heldStop = false;
  let heldSpeech = null;

  function stop() {
    heldSpeech = null;
    if (handover !== null) heldStop = true;
    else speech.stop().catch(ignore);
  }

  function finishHandover() {
    const next = heldSpeech;
    handover = null;
    heldSpeech = null;
    if (heldStop) stop();
    heldStop = false;
    if (next) speak(...next);
  }

  function speak(text, options) {
    if (heldStop) {
      heldSpeech = [text, options];
      return;
    }
    const { tag, voiceId, inPocket = false, ...rest } = options;
    if (handsOverLate && voiceId) {
      clearTimeout(handover);
      handover = setTimeout(finishHandover, 0);
    }
    speech.speak(text, { ...rest, ...optionsFor(tag, inPocket), voice: voiceId });
  }

  return {
    ...traits,
    isPresent: true,
    isOnline: () => true,
    isAllowedToPlay: () => true,
    deviceTag: () => Intl.DateTimeFormat().resolvedOptions().locale,
    watch: () => ignore,
    ...device,
    listVoices: () => speech.getAvailableVoicesAsync(),
    speak,
    stop,
  };
}
