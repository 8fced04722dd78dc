import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.js';
import backup from './en/backup.js';
import common from './en/common.js';
import courses from './en/courses.js';
import errors from './en/errors.js';
import games from './en/games.js';
import library from './en/library.js';
import media from './en/media.js';
import plans from './en/plans.js';
import speech from './en/speech.js';
import study from './en/study.js';
import today from './en/today.js';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: {},
  // React escapes what it draws, and users' text must reach it unchanged.
  interpolation: { escapeValue: false },
});

// i18next's own number format keeps a new formatter for every value it is shown.
const numberFormat = new Intl.NumberFormat(i18n.language);
i18n.services.formatter.add('number', (value) => numberFormat.format(value));

const DATE_FORMATS = {
  weekday: { weekday: 'short' },
  monthDay: { month: 'short', day: 'numeric' },
};
for (const [name, options] of Object.entries(DATE_FORMATS)) {
  let dateFormat;
  i18n.services.formatter.add(name, (time) =>
    (dateFormat ??= new Intl.DateTimeFormat(i18n.language, options)).format(time),
  );
}

export const addStrings = (...areas) =>
  areas.forEach((area) => i18n.addResourceBundle('en', 'translation', area, true));

addStrings(
  common,
  errors,
  library,
  study,
  today,
  account,
  plans,
  courses,
  speech,
  backup,
  games,
  media,
);
