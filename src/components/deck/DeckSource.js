import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ENCODINGS } from '../../rules/deck/decodeDeck.js';
import { styles } from '../../styles/components/deck/Import.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Button, IconButton } from '../Button.js';
import { ConfirmDialog } from '../Dialog.js';
import { Icon } from '../Icon.js';
import { ErrorNotice } from '../Notice.js';
import { TextField } from '../TextField.js';
import { EncodingField } from './EncodingField.js';

function Attachment({ source }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const name = source.file?.name ?? t('deck.source.longPaste');
  return (
    <View style={styles.attachment}>
      <Icon name={source.file ? 'file-document-outline' : 'clipboard-text-outline'} tone="gold" />
      <AppText variant="strong" numberOfLines={2} style={layout.fill}>
        {name}
      </AppText>
      <IconButton
        icon="close"
        label={t('deck.source.remove', { name })}
        onPress={source.isLongPaste ? () => setAsking(true) : source.detach}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('deck.source.discardPaste')}
          confirmLabel={t('common.discard')}
          onCancel={() => setAsking(false)}
          onConfirm={source.detach}
        />
      )}
    </View>
  );
}

function EncodingOffer({ source }) {
  const { t } = useTranslation();
  const [likeliest] = ENCODINGS;
  return (
    <>
      <Button
        kind="secondary"
        label={t('deck.source.readAs', { encoding: t(`deck.encodings.${likeliest}`) })}
        onPress={() => source.setEncoding(likeliest)}
      />
      <EncodingField source={source} />
    </>
  );
}

export function DeckSource({ source }) {
  const { t } = useTranslation();
  const { picker, decodeError } = source;
  return (
    <View style={layout.stack}>
      {source.isAttached ? (
        <Attachment source={source} />
      ) : (
        <View ref={source.pasteAreaRef}>
          <TextField
            multiline
            scrollEnabled
            label={t('deck.source.paste')}
            hint={t('deck.source.pasteHint')}
            placeholder={t('deck.source.example')}
            autoCapitalize="none"
            autoCorrect={false}
            value={source.typed}
            onChangeText={source.type}
            inputStyle={styles.pasteField}
          />
        </View>
      )}
      <ErrorNotice error={picker.error ?? decodeError} />
      {decodeError?.code === 'deckWrongEncoding' && <EncodingOffer source={source} />}
      <Button
        kind={source.text || source.isAttached ? 'outline' : 'secondary'}
        icon="folder-open-outline"
        label={t('deck.source.chooseFile')}
        onPress={picker.run}
      />
      {source.file && !decodeError && source.file.encoding !== 'utf-8' && (
        <EncodingField source={source} />
      )}
    </View>
  );
}
