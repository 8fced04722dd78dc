import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { withSidesSwapped } from '../../rules/deck/changeSettings.js';
import { withLanguages } from '../../rules/deck/deckLanguages.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Panel } from '../Panel.js';
import { DeckLanguages } from './DeckLanguages.js';
import { DeckGuesses } from './Guesses.js';
import { PackageControls } from './PackageControls.js';
import { PagedList } from './PagedList.js';
import { PreviewRow } from './PreviewRow.js';
import { TableControls } from './TableControls.js';

// What each kind of source lets the learner choose above its items.
const CONTROLS = {
  text: TableControls,
  workbook: TableControls,
  package: PackageControls,
};

/** How the source is read, and the items that it would add. */
export function DeckPreview({ deck, plan, guessedLanguages, settings, onChange }) {
  const { t } = useTranslation();
  const { columns, marks } = deck.layout;
  const hasItems = deck.items.length > 0;
  if (!hasItems && columns?.length < 2 && !marks.header && deck.kind === 'text') return null;
  const Controls = CONTROLS[deck.kind];
  const editing = { deck, settings, onChange };
  return (
    <Panel>
      <View style={[layout.wrap, layout.spread]}>
        <AppText variant="panelTitle" level={2}>
          {plan.isUpdating
            ? t('deck.updates.added', { count: plan.added.length })
            : t('deck.preview.title')}
        </AppText>
        {columns?.length > 1 && (
          <Button
            kind="quiet"
            icon="swap-horizontal"
            label={t('deck.preview.swap')}
            onPress={() => onChange(withSidesSwapped(settings, deck.layout))}
          />
        )}
      </View>
      <Controls {...editing} source={deck.source} />
      {hasItems && <DeckLanguages {...editing} guessed={guessedLanguages} />}
      <DeckGuesses {...editing} />
      <PagedList
        rows={plan.added}
        renderRow={({ item }) => <PreviewRow item={withLanguages(item, guessedLanguages ?? {})} />}
      />
    </Panel>
  );
}
