import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeLanguage } from '../../rules/speech/languages.js';
import { styles } from '../../styles/components/deck/Import.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { SwitchChip, SwitchRow } from '../Choice.js';
import { Disclosure } from './Disclosure.js';
import { PagedList } from './PagedList.js';
import { listed, PreviewRow } from './PreviewRow.js';

const GAINS = ['picture', 'start'];
const UNSHOWN = ['mediaSide', 'setAside'];

function Change({ field, from, to }) {
  const { t } = useTranslation();
  if (GAINS.includes(field))
    return <AppText variant="figure">{t(`deck.updates.${field}`)}</AppText>;
  const shown = (value) =>
    field.endsWith('Lang')
      ? describeLanguage(value).name
      : listed(value) || t('deck.updates.empty');
  return (
    <AppText>
      <AppText variant="figure">{t(`deck.updates.fields.${field}`)}: </AppText>
      <AppText tone="muted">{shown(from)}</AppText> → {shown(to)}
    </AppText>
  );
}

function ChangedRow({ row: { before, changes }, choices, onChange }) {
  const { t } = useTranslation();
  const { asNew = [] } = choices;
  const setNew = (isNew) =>
    onChange({
      ...choices,
      asNew: isNew ? [...asNew, before.id] : asNew.filter((id) => id !== before.id),
    });
  const name = 'prompt' in changes && !('answer' in changes) ? before.answer : before.prompt;
  return (
    <View role="group" aria-label={name} style={styles.previewRow}>
      <View style={layout.row}>
        <AppText variant="strong" style={layout.fill}>
          {name}
        </AppText>
        {('prompt' in changes || 'answer' in changes) && (
          <View style={layout.shrink}>
            <SwitchChip
              icon="plus"
              label={t('deck.updates.asNew')}
              value={asNew.includes(before.id)}
              onChange={setNew}
            />
          </View>
        )}
      </View>
      {Object.keys(changes)
        .filter((field) => !UNSHOWN.includes(field))
        .map((field) => (
          <Change key={field} field={field} from={before[field]} to={changes[field]} />
        ))}
    </View>
  );
}

/** What becomes of the items that the collection has already. */
export function DeckUpdate({ plan, choices, onChange }) {
  const { t } = useTranslation();
  const { isUpdating, corrections, same, missing } = plan;
  const countOf = (name, rows) => t(`deck.updates.${name}`, { count: rows.length });
  return (
    <>
      <SwitchRow
        label={t('deck.updates.switch')}
        hint={isUpdating ? t('deck.updates.keeps') : countOf('offer', corrections)}
        value={isUpdating}
        onChange={(update) => onChange({ ...choices, update })}
      />
      {isUpdating && corrections.length > 0 && (
        <Disclosure opensItself icon="pencil" tone="gold" label={countOf('changed', corrections)}>
          <PagedList
            rows={corrections}
            renderRow={(row) => <ChangedRow row={row} choices={choices} onChange={onChange} />}
          />
        </Disclosure>
      )}
      {same.length > 0 && (
        <Disclosure icon="equal" label={countOf('same', same)}>
          <PagedList rows={same} renderRow={({ before }) => <PreviewRow item={before} />} />
        </Disclosure>
      )}
      {missing.length > 0 && (
        <Disclosure icon="playlist-remove" label={countOf('missing', missing)}>
          <SwitchRow
            label={countOf('remove', missing)}
            hint={t('deck.updates.removeHint')}
            value={Boolean(choices.removeMissing)}
            onChange={(removeMissing) => onChange({ ...choices, removeMissing })}
          />
          <PagedList rows={missing} renderRow={(item) => <PreviewRow item={item} />} />
        </Disclosure>
      )}
    </>
  );
}
