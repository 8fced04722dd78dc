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
import { collectionContent } from '../rules/validation.js';
import { requireAccess, requireCollection, usePlanAction } from '../state/plans/access.js';
import { useIsLibraryPartial } from '../state/library/collections.js';
import { currentLibrary } from '../state/library/library.js';
import { useDiscardGuard } from '../state/ui/useDiscardGuard.js';
import { useForm } from '../state/ui/useForm.js';
import { useLoadedOnce } from '../state/library/useLoadedOnce.js';
import { styles } from '../styles/components/TextField.styles.js';
import { layout } from '../styles/layout.js';

const BLANK = { title: '', description: '' };

function CollectionForm({ navigation, collection: { id, title, description } }) {
  const { t } = useTranslation();
  const form = useForm(collectionContent, { title, description });
  const guard = useDiscardGuard(form.isDirty);
  const isPartial = useIsLibraryPartial();
  const saving = usePlanAction(
    async (content) => {
      if (id) return currentLibrary().collections.update(id, form.changesIn(content));
      await requireAccess('CollectionEditor');
      return currentLibrary().collections.create(content);
    },
    {
      onDone(newId) {
        guard.release();
        if (id) navigation.goBack();
        else navigation.replace('Collection', { collectionId: newId });
      },
    },
  );
  const save = () => form.submit(saving.run);

  return (
    <Screen
      title={t(id ? 'collection.editTitle' : 'collection.newTitle')}
      footer={
        <Button label={t('common.save')} busy={saving.busy} onPress={save} style={layout.grow} />
      }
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
          onDelete={() => currentLibrary().collections.remove(id)}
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
  const id = route.params?.collectionId;
  const { data, error } = useLoadedOnce(async (library) =>
    id ? requireCollection(library, id) : BLANK,
  );
  if (!data) return <Unavailable error={error} />;
  return <CollectionForm navigation={navigation} collection={data} />;
}
