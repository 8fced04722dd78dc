import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { SwitchRow } from '../Choice.js';
import { ConfirmDialog } from '../Dialog.js';

const PROMPT_LENGTH = 40;

function Offer({ offer: { kind, title, itemCount: count, prompts }, ...props }) {
  const { t } = useTranslation();
  const named = prompts.map((prompt) => [...prompt].slice(0, PROMPT_LENGTH).join(''));
  const listed = [...named, ...(count > named.length ? ['…'] : [])].join(' · ');
  return (
    <SwitchRow
      label={t(`backup.offers.${kind}`, { title, count })}
      hint={kind === 'items' ? listed : t(`backup.offers.${kind}Hint`, { count })}
      {...props}
    />
  );
}

/** What a backup holds, and a switch for each thing that has been deleted since. */
export function RestoreDialog({ backup: { madeAt, counts, offers }, onRestore, onCancel }) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState([]);
  const contents = Object.entries(counts)
    .filter(([kind, count]) => count > 0 || kind === 'collections')
    .map(([kind, count]) => t(`backup.counts.${kind}`, { count }));
  return (
    <ConfirmDialog
      kind="primary"
      title={t('backup.question')}
      confirmLabel={t('backup.confirm')}
      onConfirm={() => onRestore(wanted)}
      onCancel={onCancel}
    >
      <View>
        <AppText variant="strong">{t('backup.madeAt', { date: new Date(madeAt) })}</AppText>
        <AppText variant="caption">{contents.join(' · ')}</AppText>
      </View>
      <AppText>{t('backup.merges')}</AppText>
      {offers.length > 0 && (
        <View style={layout.tightStack}>
          <AppText variant="panelTitle" level={3}>
            {t('backup.deletedSince')}
          </AppText>
          {offers.map((offer) => (
            <Offer
              key={offer.id}
              offer={offer}
              value={wanted.includes(offer.id)}
              onChange={(isOn) =>
                setWanted(isOn ? [...wanted, offer.id] : wanted.filter((id) => id !== offer.id))
              }
            />
          ))}
        </View>
      )}
    </ConfirmDialog>
  );
}
