import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { awaitsItems } from '../../rules/sync/syncRows.js';
import { useLocks } from '../../state/plans/plan.js';
import { layout } from '../../styles/layout.js';
import { styles } from '../../styles/screens/Home.styles.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { MeterBar } from '../MeterBar.js';
import { Touchable } from '../Touchable.js';

export function MasteryLine({ collection: { title, figures } }) {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <MeterBar
        label={t('home.masteryOf', { title })}
        percent={figures.mastery}
        style={layout.fill}
      />
      <AppText variant="figure">{t('common.percent', { value: figures.mastery })}</AppText>
    </View>
  );
}

export const CollectionTile = memo(function CollectionTile({ collection, onOpen }) {
  const { t } = useTranslation();
  const { title, source, figures } = collection;
  const isWaiting = awaitsItems(collection);
  const isLocked = Boolean(useLocks()({ action: 'edit', collection }));
  const facts = [
    source === 'course' && t('home.course'),
    isWaiting ? t('home.notDownloaded') : t('common.items', { count: figures.itemCount }),
    figures.dueCount > 0 && t('home.due', { count: figures.dueCount }),
    isLocked && t('home.locked'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      aria-label={t(isWaiting ? 'home.waitingLabel' : 'home.tileLabel', {
        title,
        facts,
        mastery: figures.mastery,
      })}
      onPress={() => onOpen(collection.id)}
      style={styles.tile}
    >
      <View style={layout.tightStack}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <AppText variant="panelTitle">{title}</AppText>
            <AppText variant="caption">{facts}</AppText>
          </View>
          <Icon name={isLocked ? 'lock' : 'chevron-right'} tone={isLocked ? 'gold' : 'muted'} />
        </View>
        {!isWaiting && <MasteryLine collection={collection} />}
      </View>
    </Touchable>
  );
});
