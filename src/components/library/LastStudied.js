import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { styles } from '../../styles/screens/Home.styles.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';
import { MasteryLine } from './CollectionTile.js';

/** Opens the collection that was studied last, wherever it stands in the list. */
export function LastStudied({ collection, onOpen }) {
  const { t } = useTranslation();
  const { id, title, figures } = collection;
  return (
    <Touchable
      aria-label={t('home.lastStudiedLabel', { title, mastery: figures.mastery })}
      onPress={() => onOpen(id)}
      style={styles.lastStudied}
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="caption">
            {t('home.lastStudied')} <AppText variant="strong">{title}</AppText>
          </AppText>
          <MasteryLine collection={collection} />
        </View>
        <Icon name="chevron-right" tone="muted" />
      </View>
    </Touchable>
  );
}
