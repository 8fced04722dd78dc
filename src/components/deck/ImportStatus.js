import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styles } from '../../styles/components/deck/Import.styles.js';
import { AppText } from '../AppText.js';

/** Stands beside "Add items", so that nothing is left out unseen below the fold. */
export function ImportStatus({ deck, isReading }) {
  const { t } = useTranslation();
  if (!deck && !isReading) return null;
  const counts = {
    rejected: deck?.rejected.length,
    duplicates: deck?.duplicates.length,
    changed:
      deck && deck.remarks.extra.length + deck.remarks.joined.length + deck.remarks.media.length,
  };
  const notes = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`deck.status.${kind}`, { count }));
  return (
    <View
      role="status"
      aria-live="polite"
      aria-busy={isReading}
      style={[styles.half, styles.status]}
    >
      <AppText variant="strong">
        {deck ? t('deck.status.ready', { count: deck.items.length }) : t('deck.status.reading')}
      </AppText>
      {notes.length > 0 && (
        <AppText variant="caption" tone={counts.rejected > 0 ? 'wrong' : 'muted'}>
          {notes.join(' · ')}
        </AppText>
      )}
    </View>
  );
}
