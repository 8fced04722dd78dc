import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MODE_IDS, MODES, SESSION_LENGTHS } from '../../rules/study/modes.js';
import { rememberStudyChoices } from '../../state/study/studyChoices.js';
import { changeSettings, useSettings } from '../../state/ui/settings.js';
import { layout } from '../../styles/layout.js';
import { styles } from '../../styles/screens/Collection.styles.js';
import { AppText } from '../AppText.js';
import { Segments, SwitchRow } from '../Choice.js';
import { Dialog } from '../Dialog.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';

const ROUND_MODES = MODE_IDS.filter((mode) => MODES[mode].free);

/** A button that says how the collection's sessions are set, and opens those choices. */
export function StudyOptions({ collection }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const length = useSettings((settings) => settings.sessionLength);
  const choose = (name) => (value) => rememberStudyChoices(collection.id, { [name]: value });
  const summary = [
    t('studyOptions.cards', { length }),
    collection.reverse && t('studyOptions.reverse'),
    collection.byEar && t('studyOptions.byEar'),
    !collection.inToday && t('studyOptions.notInToday'),
  ]
    .filter(Boolean)
    .join(' · ');
  const switchFor = (name) => (
    <SwitchRow
      label={t(`studyOptions.${name}`)}
      hint={t(`studyOptions.${name}Hint`)}
      value={collection[name]}
      onChange={choose(name)}
    />
  );

  return (
    <>
      <Touchable
        aria-label={t('studyOptions.label', { summary })}
        onPress={() => setOpen(true)}
        style={styles.options}
      >
        <View style={layout.row}>
          <AppText variant="figure" style={styles.summary}>
            {summary}
          </AppText>
          <Icon name="tune-variant" tone="figure" />
        </View>
      </Touchable>
      {isOpen && (
        <Dialog title={t('studyOptions.title')} onClose={() => setOpen(false)}>
          <View style={[layout.wrap, layout.spread]}>
            <AppText aria-hidden>{t('studyOptions.length')}</AppText>
            <Segments
              label={t('studyOptions.length')}
              options={SESSION_LENGTHS.map((value) => ({ value, label: String(value) }))}
              value={length}
              onChange={(sessionLength) => changeSettings({ sessionLength })}
            />
          </View>
          {switchFor('reverse')}
          {switchFor('byEar')}
          {switchFor('inToday')}
          <View style={layout.tightStack}>
            <AppText aria-hidden>{t('studyOptions.mode')}</AppText>
            <Segments
              label={t('studyOptions.mode')}
              options={ROUND_MODES.map((value) => ({ value, label: t(`modes.${value}.name`) }))}
              value={ROUND_MODES.includes(collection.mode) ? collection.mode : ROUND_MODES[0]}
              onChange={choose('mode')}
            />
          </View>
        </Dialog>
      )}
    </>
  );
}
