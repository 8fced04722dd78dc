import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { DeleteButton } from '../components/DeleteButton.js';
import { DiscardDialog } from '../components/DiscardDialog.js';
import { TagsField } from '../components/library/TagsField.js';
import { LanguageField } from '../components/speech/LanguageField.js';
import { MediaField } from '../components/media/MediaField.js';
import { Panel } from '../components/Panel.js';
import { Screen } from '../components/Screen.js';
import { SpeakButton } from '../components/speech/SpeakButton.js';
import { TextField } from '../components/TextField.js';
import { Unavailable } from '../components/Unavailable.js';
import { sidesOf } from '../rules/study/sides.js';
import { removeItem } from '../state/library/collections.js';
import { DISTRACTOR_FIELDS, useEditedItem, useItemForm } from '../state/library/itemForm.js';
import { useMediaAttachment } from '../state/media/mediaAttachment.js';
import { showToast } from '../state/ui/toast.js';
import { useDiscardGuard } from '../state/ui/useDiscardGuard.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/screens/ItemEditor.styles.js';

/** `name` is `prompt` or `answer`. */
function SideFields({ name, form, autoFocus }) {
  const { t } = useTranslation();
  const side = sidesOf(form.values)[name];
  const [wantsSayAs, setWantsSayAs] = useState(side.sayAs !== '');
  return (
    <Panel>
      <TextField
        label={t(`item.${name}`)}
        multiline
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        accessory={
          <SpeakButton
            kind="secondary"
            speechKey={`preview-${name}`}
            side={side}
            label={t(`item.${name}Preview`)}
          />
        }
        {...form.field(name)}
      />
      <View style={styles.speech}>
        <LanguageField
          label={t(`item.${name}Lang`)}
          value={side.lang}
          onChange={(tag) => form.set(`${name}Lang`, tag)}
          style={styles.language}
        />
        {!wantsSayAs && (
          <Button
            kind="quiet"
            label={t('item.sayAs')}
            aria-label={t(`item.${name}SayAs`)}
            onPress={() => setWantsSayAs(true)}
          />
        )}
      </View>
      {wantsSayAs && (
        <TextField
          label={t(`item.${name}SayAs`)}
          hint={t('item.sayAsHint')}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field(`${name}SayAs`)}
        />
      )}
    </Panel>
  );
}

function ItemForm({ navigation, collectionId, item }) {
  const { t } = useTranslation();
  const { form, save } = useItemForm(collectionId, item, {
    onSaved: ({ addAnother }) => (addAnother ? startNext() : leave()),
  });
  const attachment = useMediaAttachment(form);
  const guard = useDiscardGuard(form.isDirty);
  function startNext() {
    attachment.clear();
    showToast(t('item.saved'));
  }
  function leave() {
    guard.release();
    navigation.goBack();
  }

  const footer = (
    <>
      <Button
        label={t('common.save')}
        disabled={attachment.busy}
        onPress={() => save()}
        style={layout.grow}
      />
      {!item.id && (
        <Button
          kind="outline"
          once
          label={t('item.saveAndAdd')}
          disabled={attachment.busy}
          onPress={() => save({ addAnother: true })}
          style={layout.grow}
        />
      )}
    </>
  );
  return (
    <Screen title={t(item.id ? 'item.editTitle' : 'item.newTitle')} footer={footer}>
      <SideFields name="prompt" form={form} autoFocus={!item.id} />
      <SideFields name="answer" form={form} />
      <Panel>
        <TextField
          label={t('item.note')}
          hint={t('item.noteHint')}
          multiline
          {...form.field('note')}
        />
        <TagsField collectionId={collectionId} multiline {...form.field('tags')} />
      </Panel>
      <MediaField
        media={sidesOf(form.values)[form.values.mediaSide].media}
        side={form.values.mediaSide}
        onSide={(side) => form.set('mediaSide', side)}
        attachment={attachment}
      />
      <Panel title={t('item.distractors')}>
        <AppText variant="caption">{t('item.distractorsHint')}</AppText>
        {DISTRACTOR_FIELDS.map((name, index) => (
          <TextField
            key={name}
            label={t('item.distractor', { number: index + 1 })}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            {...form.field(name)}
          />
        ))}
      </Panel>
      {item.id && (
        <DeleteButton
          label={t('item.delete')}
          title={t('item.deleteTitle')}
          message={t('item.deleteMessage')}
          confirmLabel={t('common.delete')}
          onDelete={() => removeItem(item.id)}
          onDone={leave}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}

export function ItemEditorScreen({ navigation, route: { params } }) {
  const { data: item, error } = useEditedItem(params);
  if (!item) return <Unavailable error={error} />;
  return <ItemForm navigation={navigation} collectionId={params.collectionId} item={item} />;
}
