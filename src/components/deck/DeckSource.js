import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styles } from '../../styles/components/deck/Import.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Button, IconButton } from '../Button.js';
import { ConfirmDialog } from '../Dialog.js';
import { Icon } from '../Icon.js';
import { ErrorNotice } from '../Notice.js';
import { TextField } from '../TextField.js';
import { WorkProgress } from '../WorkProgress.js';

function Attachment({ input }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const name = input.file?.name ?? t('deck.source.longPaste');
  return (
    <View style={styles.attachment}>
      <Icon name={input.file ? 'file-document-outline' : 'clipboard-text-outline'} tone="gold" />
      <AppText variant="strong" numberOfLines={2} style={layout.fill}>
        {name}
      </AppText>
      <IconButton
        icon="close"
        label={t('deck.source.remove', { name })}
        onPress={input.isLongPaste ? () => setAsking(true) : input.detach}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('deck.source.discardPaste')}
          confirmLabel={t('common.discard')}
          onCancel={() => setAsking(false)}
          onConfirm={input.detach}
        />
      )}
    </View>
  );
}

export function DeckSource({ input }) {
  const { t } = useTranslation();
  const { picker } = input;
  return (
    <View style={layout.stack}>
      {input.isAttached ? (
        <Attachment input={input} />
      ) : (
        <View ref={input.pasteAreaRef}>
          <TextField
            multiline
            scrollEnabled
            label={t('deck.source.paste')}
            hint={t('deck.source.pasteHint')}
            placeholder={t('deck.source.example')}
            autoCapitalize="none"
            autoCorrect={false}
            value={input.typed}
            onChangeText={input.type}
            inputStyle={styles.pasteField}
          />
        </View>
      )}
      <ErrorNotice error={picker.error} />
      {picker.progress === null ? (
        <Button
          kind={input.hasText || input.isAttached ? 'outline' : 'secondary'}
          icon="folder-open-outline"
          label={t('deck.source.chooseFile')}
          onPress={picker.run}
        />
      ) : (
        <WorkProgress label={t('deck.source.opening')} action={picker} />
      )}
    </View>
  );
}
