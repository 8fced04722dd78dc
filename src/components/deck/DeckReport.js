import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText.js';
import { Disclosure } from './Disclosure.js';
import { PagedList } from './PagedList.js';

// What changes or loses text opens by itself, and counts as "to check".
const KINDS = {
  rejected: { icon: 'alert-circle', tone: 'wrong', opensItself: true },
  doubtfulKey: { icon: 'help-circle-outline', tone: 'gold', opensItself: true },
  extra: { icon: 'table-column-remove', tone: 'gold', opensItself: true },
  joined: { icon: 'call-merge', tone: 'gold', opensItself: true },
  shortNote: { icon: 'content-cut', tone: 'gold', opensItself: true },
  fewerTags: { icon: 'tag-off-outline', tone: 'gold', opensItself: true },
  occlusion: { icon: 'image-off-outline', tone: 'gold', opensItself: true },
  picture: { icon: 'image-off-outline', tone: 'gold' },
  sound: { icon: 'volume-off', tone: 'gold' },
  formula: { icon: 'function-variant', tone: 'gold' },
  unusedField: { icon: 'table-column-remove' },
  otherCard: { icon: 'swap-horizontal' },
  picturePrompt: { icon: 'image-outline' },
  pictureAnswer: { icon: 'image-outline' },
  duplicates: { icon: 'content-copy' },
  ignored: { icon: 'text-short' },
};

export const countToCheck = ({ remarks }) =>
  Object.entries(remarks).reduce(
    (count, [kind, rows]) => count + (KINDS[kind].opensItself ? rows.length : 0),
    0,
  );

function headingOf(kind, row, { t, deck }) {
  const unit = deck.kind === 'package' ? 'note' : 'line';
  const place = t(`deck.report.places.${unit}`, { line: row.line });
  if (kind === 'rejected') {
    const field = t(`deck.report.fields.${row.field}`);
    return t(`deck.report.faults.${row.code}`, { place, field, limit: row.limit });
  }
  if (kind !== 'duplicates') return place;
  if (!row.firstLine) return t('deck.report.alreadyThere', { place });
  return t(`deck.report.repeats.${unit}`, { place, firstLine: row.firstLine });
}

/** Every line that does not simply become an item, grouped by what happens to it. */
export function DeckReport({ deck, plan }) {
  const { t } = useTranslation();
  const duplicates = [...plan.skipped, ...deck.duplicates];
  const groups = { ...deck.remarks, rejected: deck.rejected, duplicates };
  return Object.entries(KINDS)
    .filter(([kind]) => groups[kind]?.length > 0)
    .map(([kind, look]) => (
      <Disclosure
        key={kind}
        label={t(`deck.report.${kind}`, { count: groups[kind].length })}
        {...look}
      >
        <PagedList
          rows={groups[kind]}
          renderRow={({ item, ...row }) => (
            <>
              <AppText variant="figure" tone={look.tone}>
                {headingOf(kind, row, { t, deck })}
              </AppText>
              <AppText numberOfLines={2}>
                {item ? `${item.prompt} → ${item.answer}` : row.text}
              </AppText>
            </>
          )}
        />
      </Disclosure>
    ));
}
