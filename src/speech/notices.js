import { readTag } from '../rules/speech/voices.js';

/**
 * Keeps the store's `notice`: null, or `{ kind, lang }` where `kind` is `missingVoice`,
 * `voiceFailed` or `noEngine`.
 */
export function createNotices(store, { getSettings, updateSettings }) {
  const explained = new Set();
  const dismiss = () => store.setState({ notice: null });

  store.subscribe(({ voiceStatus, notice }) => {
    if (voiceStatus === 'ready' && notice?.kind === 'noEngine') dismiss();
  });

  return {
    dismiss,

    /** Once for a language, ever. While another notice shows, this one keeps its turn. */
    raiseOnce(kind, lang) {
      const { language } = readTag(lang);
      const { noticedLanguages } = getSettings();
      if (noticedLanguages.includes(language) || store.getState().notice) return;
      updateSettings({ noticedLanguages: [...noticedLanguages, language] });
      store.setState({ notice: { kind, lang } });
    },

    /** A tap that stays silent is always explained; auto-read would nag on every card. */
    explain(kind, { lang, automatic }) {
      if (automatic && explained.has(kind)) return;
      explained.add(kind);
      store.setState({ notice: { kind, lang } });
    },
  };
}
