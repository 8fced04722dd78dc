import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { systemName } from '../../platform/systemName';
import { useBackup } from '../../state/backup/useBackup.js';
import { useStorageRisk } from '../../state/backup/useStorageRisk.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Button, IconButton } from '../Button.js';
import { Dialog } from '../Dialog.js';
import { Notice } from '../Notice.js';
import { WorkProgress } from '../WorkProgress.js';
import { BackupOutcome } from './BackupOutcome.js';

function Warning({ putOff, install }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backUp, backingUp, outcome } = useBackup();
  const [areStepsShown, setStepsShown] = useState(false);
  const ways = [
    [t('account.signUp'), () => navigation.navigate('SignUp')],
    [t('backup.backUp'), backUp],
    [t('backup.risk.install'), async () => setStepsShown(!(await install()))],
  ];
  return (
    <View style={layout.tightStack}>
      <Notice message={t('backup.risk.warning')}>
        <IconButton icon="close" label={t('backup.risk.putOff')} onPress={putOff} />
        <View style={[layout.wrap, layout.wholeLine]}>
          {ways.map(([label, onPress]) => (
            <Button
              key={label}
              kind="outline"
              label={label}
              onPress={onPress}
              style={layout.grow}
            />
          ))}
        </View>
      </Notice>
      {backingUp.busy && <WorkProgress label={t('backup.backingUp')} action={backingUp} />}
      <BackupOutcome {...outcome} />
      {areStepsShown && (
        <Dialog title={t('backup.risk.installTitle')} onClose={() => setStepsShown(false)}>
          <AppText>{t([`backup.risk.steps.${systemName}`, 'backup.risk.steps.other'])}</AppText>
        </Dialog>
      )}
    </View>
  );
}

/** Tells a guest with something to lose that the browser has not promised to keep it. */
export function StorageWarning({ collections }) {
  const { shouldWarn, ...answers } = useStorageRisk(collections);
  return shouldWarn ? <Warning {...answers} /> : null;
}
