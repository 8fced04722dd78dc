import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '../Notice.js';

export function BackupOutcome({ made, restored, error }) {
  const { t } = useTranslation();
  if (!made && !restored) return <ErrorNotice error={error} />;
  const result = t(made ? 'backup.made' : `backup.${restored.changed ? 'restored' : 'unchanged'}`);
  const gaps = [
    made?.isPartial && t('backup.partial'),
    made?.absentMedia && t('backup.absentMedia', { count: made.absentMedia }),
    restored?.leftOut && t('backup.leftOut', { count: restored.leftOut }),
  ].filter(Boolean);
  return (
    <Notice kind={gaps.length > 0 ? 'info' : 'success'} message={[result, ...gaps].join(' ')} />
  );
}
