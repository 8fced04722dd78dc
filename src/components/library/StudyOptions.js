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
import { Pill } from './Pill.js';

const ROUND_MODES = MODE_IDS.filter((mode) => MODES[mode].free);

const useSessionLength = () => useSettings((settings) => settings.sessionLength);

/** The modes' heading, with the two switches used most and a button for the other options. */
export function StudyHeading({ collection, onOptions }) {
  const { t } = useTranslation();
  const length = useSessionLength();
  const summary = t(collection.inToday ? 'studyOptions.cards' : 'studyOptions.notInToday', {
    length,
  });
  return (
    <View>
      <View style={[styles.heading, styles.switches]}>
        <AppText variant="heading" level={2} style={layout.grow}>
          {t('collection.study')}
        </AppText>
        {['reverse', 'byEar'].map((name) => (
          <Pill
            key={name}
            role="switch"
            label={t(`studyOptions.${name}`)}
            accessibilityHint={t(`studyOptions.${name}Hint`)}
            isOn={collection[name]}
            aria-checked={collection[name]}
            onPress={() => rememberStudyChoices(collection.id, { [name]: !collection[name] })}
          />
        ))}
        <Touchable
          aria-label={t('studyOptions.label', { summary })}
          onPress={onOptions}
          style={styles.options}
        >
          <View style={layout.row}>
            <AppText variant="figure">{summary}</AppText>
            <Icon name="tune-variant" tone="figure" />
          </View>
        </Touchable>
      </View>
      {collection.byEar && (
        <AppText variant="caption" style={styles.switchNote}>
          {t('studyOptions.byEarHint')}
        </AppText>
      )}
    </View>
  );
}

export function StudyOptionsDialog({ collection, onClose }) {
  const { t } = useTranslation();
  const length = useSessionLength();
  const choose = (name) => (value) => rememberStudyChoices(collection.id, { [name]: value });
  return (
    <Dialog title={t('studyOptions.title')} onClose={onClose}>
      <View style={[layout.wrap, layout.spread]}>
        <AppText aria-hidden>{t('studyOptions.length')}</AppText>
        <Segments
          label={t('studyOptions.length')}
          options={SESSION_LENGTHS.map((value) => ({ value, label: String(value) }))}
          value={length}
          onChange={(sessionLength) => changeSettings({ sessionLength })}
        />
      </View>
      <SwitchRow
        label={t('studyOptions.inToday')}
        hint={t('studyOptions.inTodayHint')}
        value={collection.inToday}
        onChange={choose('inToday')}
      />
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
  );
}
