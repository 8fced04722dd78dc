import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { DeleteButton } from '../components/DeleteButton.js';
import { DiscardDialog } from '../components/DiscardDialog.js';
import { Icon } from '../components/Icon.js';
import { Screen } from '../components/Screen.js';
import { TextField } from '../components/TextField.js';
import { Unavailable } from '../components/Unavailable.js';
import { useCollectionForm, useEditedCollection } from '../state/library/collectionForm.js';
import { removeCollection, useIsLibraryPartial } from '../state/library/collections.js';
import { styles } from '../styles/components/TextField.styles.js';
import { layout } from '../styles/layout.js';

function CollectionForm({ navigation, collection }) {
  const { t } = useTranslation();
  const { id, title } = collection;
  const { form, guard, save, busy } = useCollectionForm(collection, (newId) =>
    id ? navigation.goBack() : navigation.replace('Collection', { collectionId: newId }),
  );
  const isPartial = useIsLibraryPartial();

  return (
    <Screen
      title={t(id ? 'collection.editTitle' : 'collection.newTitle')}
      footer={<Button label={t('common.save')} busy={busy} onPress={save} style={layout.grow} />}
    >
      <TextField
        label={t('collection.title')}
        autoFocus={!id}
        onSubmitEditing={save}
        {...form.field('title')}
      />
      <TextField
        label={t('collection.description')}
        hint={t('common.optional')}
        multiline
        inputStyle={styles.paragraph}
        {...form.field('description')}
      />
      <View style={layout.tightStack}>
        <AppText variant="figure">{t('collection.visibility')}</AppText>
        <View style={layout.row}>
          <Icon name="lock" tone="muted" />
          <AppText style={layout.fill}>{t('collection.private')}</AppText>
        </View>
      </View>
      {id && (
        <DeleteButton
          label={t('collection.delete')}
          title={t('collection.deleteTitle', { title })}
          message={t(isPartial ? 'collection.deletePartialMessage' : 'collection.deleteMessage')}
          confirmLabel={t('common.delete')}
          onDelete={() => removeCollection(id)}
          onDone={() => {
            guard.release();
            navigation.popToTop();
          }}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}

export function CollectionEditorScreen({ navigation, route }) {
  const { data, error } = useEditedCollection(route.params?.collectionId);
  if (!data) return <Unavailable error={error} />;
  return <CollectionForm navigation={navigation} collection={data} />;
}
