import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText.js';
import { Disclosure } from './Disclosure.js';
import { PagedList } from './PagedList.js';

// What changes or loses text opens by itself.
const KINDS = {
  rejected: { icon: 'alert-circle', tone: 'wrong', opensItself: true },
  extra: { icon: 'table-column-remove', tone: 'gold', opensItself: true },
  joined: { icon: 'call-merge', tone: 'gold', opensItself: true },
  media: { icon: 'image-off-outline', tone: 'gold' },
  duplicates: { icon: 'content-copy' },
  ignored: { icon: 'text-short' },
};

function headingOf(kind, row, t) {
  const { line, firstLine, limit } = row;
  if (kind === 'rejected') {
    return t(`deck.report.faults.${row.code}`, {
      line,
      limit,
      field: t(`deck.report.fields.${row.field}`),
    });
  }
  if (kind !== 'duplicates') return t('deck.report.line', { line });
  return t(firstLine ? 'deck.report.repeats' : 'deck.report.alreadyThere', { line, firstLine });
}

/** Every line that does not simply become an item, grouped by what happens to it. */
export function DeckReport({ deck }) {
  const { t } = useTranslation();
  const groups = { rejected: deck.rejected, duplicates: deck.duplicates, ...deck.remarks };
  return Object.entries(KINDS)
    .filter(([kind]) => groups[kind].length > 0)
    .map(([kind, look]) => (
      <Disclosure
        key={kind}
        label={t(`deck.report.${kind}`, { count: groups[kind].length })}
        {...look}
      >
        <PagedList
          rows={groups[kind]}
          renderRow={(row) => (
            <>
              <AppText variant="figure" tone={look.tone}>
                {headingOf(kind, row, t)}
              </AppText>
              <AppText numberOfLines={2}>{row.text}</AppText>
            </>
          )}
        />
      </Disclosure>
    ));
}
