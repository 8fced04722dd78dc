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

const useSessionLength = () => useSettings((settings) => settings.sessionLength);

/** Says how the collection's sessions are set. */
export function StudyOptionsButton({ collection, onPress }) {
  const { t } = useTranslation();
  const summary = [
    t('studyOptions.cards', { length: useSessionLength() }),
    collection.reverse && t('studyOptions.reverse'),
    collection.byEar && t('studyOptions.byEar'),
    !collection.inToday && t('studyOptions.notInToday'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      aria-label={t('studyOptions.label', { summary })}
      onPress={onPress}
      style={styles.options}
    >
      <View style={layout.row}>
        <AppText variant="figure" style={styles.summary}>
          {summary}
        </AppText>
        <Icon name="tune-variant" tone="figure" />
      </View>
    </Touchable>
  );
}

export function StudyOptionsDialog({ collection, onClose }) {
  const { t } = useTranslation();
  const length = useSessionLength();
  const choose = (name) => (value) => rememberStudyChoices(collection.id, { [name]: value });
  const switchFor = (name) => (
    <SwitchRow
      label={t(`studyOptions.${name}`)}
      hint={t(`studyOptions.${name}Hint`)}
      value={collection[name]}
      onChange={choose(name)}
    />
  );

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
  );
}
