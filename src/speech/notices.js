import { readTag } from '../rules/speech/voices.js';

const SEEN_AFTER_MS = 2000;

/**
 * Keeps the store's `notice`: null, or `{ kind, lang }` where `kind` is `missingVoice`,
 * `needsConnection`, `networkRefused`, `voiceFailed` or `noEngine`.
 */
export function createNotices(store, { getSettings, updateSettings }) {
  const explained = new Set();
  const dismiss = () => store.setState({ notice: null });
  let raisedAt = 0;

  function raise(kind, lang) {
    raisedAt = Date.now();
    store.setState({ notice: { kind, lang } });
  }

  store.subscribe(({ voiceStatus, notice }) => {
    if (voiceStatus === 'ready' && notice?.kind === 'noEngine') dismiss();
  });

  return {
    dismiss,

    /** For a change of screen, where the new screen's first words may just have raised the notice. */
    dismissIfSeen() {
      if (Date.now() - raisedAt >= SEEN_AFTER_MS) dismiss();
    },

    /** Once for a language, ever. While another notice shows, this one keeps its turn. */
    raiseOnce(kind, lang) {
      const { language } = readTag(lang);
      const { noticedLanguages } = getSettings();
      if (noticedLanguages.includes(language) || store.getState().notice) return;
      updateSettings({ noticedLanguages: [...noticedLanguages, language] });
      raise(kind, lang);
    },

    /** A tap that goes wrong is always explained; auto-read would nag on every card. */
    explain(kind, { lang, automatic }) {
      if (automatic && explained.has(kind)) return;
      explained.add(kind);
      raise(kind, lang);
    },
  };
}
