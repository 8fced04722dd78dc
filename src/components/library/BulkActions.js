import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBulkChange, useSetAside } from '../../state/library/bulkChanges.js';
import { layout } from '../../styles/layout.js';
import { styles } from '../../styles/screens/Collection.styles.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { BULK_DIALOGS } from './BulkDialogs.js';

export function SetAsideButton({ collection, filter, setAside, ...props }) {
  const { run, busy } = useSetAside(collection, filter, setAside);
  const icon = setAside ? 'archive-arrow-down-outline' : 'archive-arrow-up-outline';
  return <Button kind="outline" icon={icon} busy={busy} onPress={run} {...props} />;
}

/** What can be done in one step to the items that `filter` shows, whose tally is `shown`. */
export function BulkActions({ collection, filter, shown: { itemCount, asideCount } }) {
  const { t } = useTranslation();
  const { ask, asked } = useBulkChange(collection, filter);
  const AskingDialog = asked && BULK_DIALOGS[asked.kind];
  const context = filter ? 'shown' : 'all';
  const edit = (kind, icon) =>
    collection.source === 'own' && (
      <Button
        kind="outline"
        icon={icon}
        label={t(`bulk.${kind}`, { context })}
        onPress={() => ask(kind)}
        style={styles.action}
      />
    );
  const move = (name) => (
    <SetAsideButton
      collection={collection}
      filter={filter}
      setAside={name === 'setAside'}
      label={t(`bulk.${name}`, { context })}
      style={styles.action}
    />
  );

  return (
    <>
      {itemCount > 0 && (
        <View style={layout.tightStack}>
          {filter && <AppText variant="figure">{t('bulk.scope', { count: itemCount })}</AppText>}
          <View style={layout.wrap}>
            {edit('tag', 'tag-plus-outline')}
            {edit('untag', 'tag-minus-outline')}
            {asideCount < itemCount && move('setAside')}
            {asideCount > 0 && move('bringBack')}
            {edit('delete', 'trash-can-outline')}
          </View>
        </View>
      )}
      {asked && <AskingDialog asked={asked} />}
    </>
  );
}
