import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Refusal } from '../../rules/Refusal.js';
import { useCollections } from '../../state/library/collections.js';
import { Button } from '../Button.js';
import { Unavailable } from '../Unavailable.js';

/** Leads on to any items that were saved here after another device had deleted the collection. */
export function CollectionGone() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recovered = useCollections().data?.find(({ isRecovered }) => isRecovered);
  return (
    <Unavailable error={new Refusal('collectionGone')}>
      {recovered && (
        <Button
          label={t('sync.openRecovered')}
          onPress={() => navigation.replace('Collection', { collectionId: recovered.id })}
        />
      )}
    </Unavailable>
  );
}
