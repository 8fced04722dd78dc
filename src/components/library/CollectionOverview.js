import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { awaitsItems } from '../../rules/sync/syncRows.js';
import { useIsLibraryPartial } from '../../state/library/collections.js';
import { useLocks } from '../../state/plans/plan.js';
import { useWindowShape } from '../../state/ui/useWindowShape.js';
import { layout } from '../../styles/layout.js';
import { styles } from '../../styles/screens/Collection.styles.js';
import { SyncProgress } from '../account/SyncStatus.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { Notice } from '../Notice.js';
import { Touchable } from '../Touchable.js';
import { MasteryPanel } from './MasteryPanel.js';
import { ModePicker } from './ModePicker.js';
import { StudyHeading } from './StudyOptions.js';

const FITS_TWO_LINES = /^.{0,90}$/;

/** Where height is scarce, a long one shows its start, and the rest on a tap. */
function Description({ text }) {
  const [isWhole, setWhole] = useState(false);
  const { isWide, isShort } = useWindowShape();
  if (FITS_TWO_LINES.test(text) || (isWide && !isShort)) {
    return <AppText variant="caption">{text}</AppText>;
  }
  return (
    <Touchable
      aria-expanded={isWhole}
      onPress={() => setWhole(!isWhole)}
      style={styles.description}
    >
      <View style={layout.row}>
        <AppText variant="caption" numberOfLines={isWhole ? undefined : 2} style={layout.fill}>
          {text}
        </AppText>
        <Icon name={isWhole ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </View>
    </Touchable>
  );
}

/** Says why there is less to do here than usual. */
function Standing({ collection }) {
  const { t } = useTranslation();
  const { source, isRecovered, figures } = collection;
  const lockOn = useLocks();
  const isPartial = useIsLibraryPartial();
  if (lockOn({ action: 'read', collection })) {
    return <Notice kind="locked" message={t('collection.premiumLocked')} />;
  }
  if (isPartial) return <SyncProgress />;
  if (isRecovered) return <Notice message={t('collection.recovered')} />;
  if (lockOn({ action: 'edit', collection })) {
    return <Notice kind="locked" message={t('collection.extraLocked')} />;
  }
  return figures.itemCount === 0 && <Notice message={t(`collection.empty.${source}`)} />;
}

/** All of a collection's screen but its list. */
export function CollectionOverview({ collection, onOptions, ...picker }) {
  return (
    <View style={layout.tightStack}>
      {collection.description !== '' && <Description text={collection.description} />}
      <Standing collection={collection} />
      {!awaitsItems(collection) && <MasteryPanel figures={collection.figures} />}
      <View>
        <StudyHeading collection={collection} onOptions={onOptions} />
        <ModePicker {...picker} />
      </View>
    </View>
  );
}
