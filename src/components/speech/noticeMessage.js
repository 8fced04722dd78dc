import { i18n } from '../../locales/i18n.js';
import { systemName } from '../../platform/systemName';
import { describeLanguage } from '../../rules/speech/languages.js';

/** Words one of the speaker's notices, with what to do about it on this system. */
export function noticeMessage({ kind, lang }) {
  const advice =
    kind === 'noEngine'
      ? i18n.t([`speech.installEngine.${systemName}`, 'speech.installEngine.other'])
      : i18n.t(`speech.installVoice.${systemName}`);
  return i18n.t(`speech.notice.${kind}`, { language: lang && describeLanguage(lang).name, advice });
}
