import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { withColumn, withSidesSwapped } from '../../rules/deck/changeSettings.js';
import { describeLanguage } from '../../rules/speech/languages.js';
import { styles } from '../../styles/components/deck/Import.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { LanguageField } from '../speech/LanguageField.js';
import { OptionField } from '../OptionField.js';
import { Panel } from '../Panel.js';
import { columnOptions } from './columnOptions.js';
import { PagedList } from './PagedList.js';

const SIDES = ['prompt', 'answer'];

function PreviewRow({ item }) {
  const { t } = useTranslation();
  return (
    <View style={styles.previewRow}>
      {SIDES.map((side) => (
        <View key={side} style={layout.fill}>
          <AppText variant={side === 'prompt' ? 'strong' : 'body'} lang={item[`${side}Lang`]}>
            {item[side]}
          </AppText>
          {item[`${side}SayAs`] !== '' && (
            <AppText variant="caption">
              {t('deck.preview.saidAs', { text: item[`${side}SayAs`] })}
            </AppText>
          )}
          {side === 'answer' && item.distractors.length > 0 && (
            <AppText variant="caption">
              {t('deck.preview.wrong', { text: item.distractors.join(' · ') })}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

export function DeckPreview({ deck, settings, onChange }) {
  const { t } = useTranslation();
  const { columns } = deck.layout;
  if (columns.length < 2) return null;
  const languageOf = (side) => deck.items[0]?.[`${side}Lang`] ?? deck.layout[side].language;
  return (
    <Panel>
      <View style={[layout.wrap, layout.spread]}>
        <AppText variant="panelTitle" level={2}>
          {t('deck.preview.title')}
        </AppText>
        <Button
          kind="quiet"
          icon="swap-horizontal"
          label={t('deck.preview.swap')}
          onPress={() => onChange(withSidesSwapped(settings, deck.layout))}
        />
      </View>
      {(columns.length > 2 || deck.marks.header) && (
        <View style={styles.pair}>
          {SIDES.map((side) => (
            <OptionField
              key={side}
              label={t(`deck.columns.${side}`)}
              options={columnOptions(columns, t)}
              value={deck.layout[side].column}
              placeholder={t('deck.columns.none')}
              onChange={(column) => onChange(withColumn(settings, deck.layout, side, column))}
              style={styles.half}
            />
          ))}
        </View>
      )}
      <View style={styles.pair}>
        {SIDES.map((side) => (
          <LanguageField
            key={side}
            label={t(`deck.preview.${side}Lang`)}
            value={languageOf(side)}
            onChange={(tag) => onChange({ ...settings, [`${side}Lang`]: tag })}
            style={styles.half}
          />
        ))}
      </View>
      {languageOf('prompt') === languageOf('answer') && (
        <AppText variant="caption">
          {t('deck.preview.oneLanguage', {
            language: describeLanguage(languageOf('prompt')).name,
          })}
        </AppText>
      )}
      <PagedList rows={deck.items} renderRow={(item) => <PreviewRow item={item} />} />
    </Panel>
  );
}
