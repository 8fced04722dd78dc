import { i18n } from '../../locales/i18n.js';
import { Refusal } from '../../rules/Refusal.js';

// In a browser, SQLite reports a spent quota as an I/O error.
const DISK_FULL = /disk is full|disk I\/O error|quota|no space/i;

export function errorMessage(error) {
  if (error instanceof Refusal && i18n.exists(`errors.${error.code}`)) {
    return i18n.t(`errors.${error.code}`, { replace: error.details });
  }
  // Import and export fetch their code on first use, unless the offline copy is ready.
  if (error.name === 'AsyncRequireError') return i18n.t('errors.offline');
  if (DISK_FULL.test(`${error.name} ${error.message}`)) return i18n.t('errors.diskFull');
  return i18n.t('errors.unexpected', { reason: error.message });
}

/** Words one of the `errors` that rules/validation.js gives. */
export const fieldMessage = (error) =>
  error && i18n.t([`fieldErrors.${error.code}`, 'fieldErrors.invalid'], { replace: error });
