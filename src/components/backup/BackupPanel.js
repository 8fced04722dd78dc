import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBackup } from '../../state/backup/useBackup.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Panel } from '../Panel.js';
import { WorkProgress } from '../WorkProgress.js';
import { BackupOutcome } from './BackupOutcome.js';
import { RestoreDialog } from './RestoreDialog.js';

export function BackupPanel() {
  const { t } = useTranslation();
  const backup = useBackup();
  const { chosen, opening, restoring } = backup;
  // Opening is busy for as long as the system's picker is up, and nothing can cancel that.
  const running =
    opening.progress === null
      ? ['backingUp', 'restoring'].find((name) => backup[name].busy)
      : 'opening';
  return (
    <Panel title={t('backup.title')}>
      <AppText>{t('backup.about')}</AppText>
      <BackupOutcome {...backup.outcome} />
      {running ? (
        <WorkProgress label={t(`backup.${running}`)} action={backup[running]} />
      ) : (
        <View style={layout.wrap}>
          <Button
            kind="outline"
            icon="download"
            label={t('backup.backUp')}
            onPress={backup.backUp}
            style={layout.grow}
          />
          <Button
            kind="outline"
            icon="backup-restore"
            label={t('backup.restore')}
            onPress={backup.choose}
            style={layout.grow}
          />
        </View>
      )}
      {chosen && !restoring.busy && (
        <RestoreDialog backup={chosen} onRestore={backup.restore} onCancel={backup.dismiss} />
      )}
    </Panel>
  );
}
