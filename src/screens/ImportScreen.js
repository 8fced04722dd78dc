import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { DiscardDialog } from '../components/DiscardDialog.js';
import { DeckPreview } from '../components/deck/DeckPreview.js';
import { DeckReport } from '../components/deck/DeckReport.js';
import { DeckSettings } from '../components/deck/DeckSettings.js';
import { DeckSource } from '../components/deck/DeckSource.js';
import { ImportStatus } from '../components/deck/ImportStatus.js';
import { SourceTips } from '../components/deck/SourceTips.js';
import { MeterBar } from '../components/MeterBar.js';
import { ErrorNotice, Notice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { TextField } from '../components/TextField.js';
import { showToast } from '../state/ui/toast.js';
import { useDiscardGuard } from '../state/ui/useDiscardGuard.js';
import { useImport } from '../state/deck/useImport.js';
import { styles } from '../styles/components/deck/Import.styles.js';

function ImportForm({ importing, needsTitle }) {
  const { t } = useTranslation();
  const { source, deck, readError, settings, setSettings, resetSettings } = importing;
  const editing = { deck, settings, onChange: setSettings };
  return (
    <>
      <DeckSource source={source} />
      <ErrorNotice error={readError} />
      {readError && resetSettings && (
        <Button kind="outline" label={t('deck.settings.reset')} onPress={resetSettings} />
      )}
      {importing.isFileEmpty && <Notice kind="error" message={t('deck.source.emptyFile')} />}
      {deck ? (
        <>
          {needsTitle && <TextField label={t('collection.title')} {...importing.titleField} />}
          {importing.foundNoPairs && <Notice message={t('deck.preview.noPairs')} />}
          <DeckPreview {...editing} />
          <DeckReport deck={deck} />
          <DeckSettings source={source} {...editing} />
        </>
      ) : (
        !importing.isReading && <SourceTips />
      )}
    </>
  );
}

export function ImportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const collectionId = route.params?.collectionId;
  const importing = useImport({
    collectionId,
    defaultTitle: t('deck.defaultTitle'),
    onAdded(id, count) {
      showToast(t('deck.added', { count }));
      guard.release();
      if (!navigation.isFocused()) return;
      if (collectionId) navigation.goBack();
      else navigation.replace('Collection', { collectionId: id });
    },
  });
  const { source, adding, progress, deck } = importing;
  const guard = useDiscardGuard(source.hasText);

  const footer = (
    <>
      <ImportStatus deck={deck} isReading={importing.isReading} />
      <Button
        label={t('deck.add')}
        disabled={!importing.canAdd}
        busy={adding.busy}
        onPress={adding.run}
        style={styles.half}
      />
    </>
  );
  return (
    <Screen title={t('deck.title')} footer={footer}>
      {adding.busy ? (
        <View style={styles.progress}>
          <AppText variant="heading">{t('deck.adding', { count: deck.items.length })}</AppText>
          <MeterBar label={t('deck.progress')} percent={Math.round(progress * 100)} />
        </View>
      ) : (
        <ImportForm importing={importing} needsTitle={!collectionId} />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
