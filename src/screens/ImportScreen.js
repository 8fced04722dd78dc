import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { ImportForm } from '../components/deck/ImportForm.js';
import { ImportStatus, savedMessage } from '../components/deck/ImportStatus.js';
import { DiscardDialog } from '../components/DiscardDialog.js';
import { MeterBar } from '../components/MeterBar.js';
import { Screen } from '../components/Screen.js';
import { useImport } from '../state/deck/useImport.js';
import { showToast } from '../state/ui/toast.js';
import { useDiscardGuard } from '../state/ui/useDiscardGuard.js';
import { styles } from '../styles/components/deck/Import.styles.js';

function SavingProgress({ plan, progress }) {
  const { t } = useTranslation();
  return (
    <View style={styles.progress}>
      <AppText variant="heading">
        {plan.isUpdating ? t('deck.updating') : t('deck.adding', { count: plan.added.length })}
      </AppText>
      <MeterBar label={t('deck.progress')} percent={Math.round(progress * 100)} />
    </View>
  );
}

export function ImportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const collectionId = route.params?.collectionId;
  const importing = useImport({
    collectionId,
    defaultTitle: t('deck.defaultTitle'),
    onSaved({ id, ...saved }) {
      showToast(savedMessage(saved, t));
      guard.release();
      guard.stay();
      if (!navigation.isFocused()) return;
      if (collectionId) navigation.goBack();
      else navigation.replace('Collection', { collectionId: id });
    },
  });
  const { input, saving, plan } = importing;
  const guard = useDiscardGuard(input.hasText || saving.busy);

  // Going back stops the save first, so Discard is offered only once nothing can be added.
  useEffect(() => {
    if (guard.isAsking) saving.cancel();
  });

  const footer = (
    <>
      {saving.busy ? (
        <Button
          kind="outline"
          label={t('common.cancel')}
          onPress={saving.cancel}
          style={styles.half}
        />
      ) : (
        <ImportStatus importing={importing} />
      )}
      <Button
        label={t(plan?.isUpdating ? 'deck.update' : 'deck.add')}
        disabled={!importing.canSave}
        busy={saving.busy}
        onPress={saving.run}
        style={styles.half}
      />
    </>
  );
  return (
    <Screen title={t('deck.title')} footer={footer}>
      {saving.busy ? (
        <SavingProgress plan={plan} progress={saving.progress} />
      ) : (
        <>
          <ImportForm importing={importing} needsTitle={!collectionId} />
          <DiscardDialog guard={guard} />
        </>
      )}
    </Screen>
  );
}
