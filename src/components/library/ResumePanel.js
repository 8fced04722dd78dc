import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MODES } from '../../rules/study/modes.js';
import { OPTION_COUNT } from '../../rules/study/options.js';
import { useLocks } from '../../state/plans/plan.js';
import { useSettings } from '../../state/ui/settings.js';
import { useStartStudy } from '../../state/study/study.js';
import { useStudyChoices } from '../../state/study/studyChoices.js';
import { layout } from '../../styles/layout.js';
import { styles } from '../../styles/screens/Home.styles.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Panel } from '../Panel.js';
import { MasteryLine } from './CollectionTile.js';

/** One tap starts a collection the way it was last studied, or in Flashcards if it no longer can. */
export function ResumePanel({ collection }) {
  const { t } = useTranslation();
  const { id: collectionId, title, figures } = collection;
  const lockOn = useLocks();
  const length = useSettings((settings) => settings.sessionLength);
  const choices = useStudyChoices(collectionId);
  const start = useStartStudy();
  const isOpen =
    figures.itemCount >= OPTION_COUNT &&
    !lockOn({ action: 'study', collection, mode: choices.mode });
  const mode = isOpen ? choices.mode : 'flashcards';
  const request = { ...choices, collectionId, mode, length };
  // Millionaire cannot be narrowed to what is due.
  const review = { ...request, dueOnly: true, mode: MODES[mode].rungs ? 'multiple' : mode };

  return (
    <Panel style={styles.resume}>
      <View>
        <AppText variant="panelTitle">{title}</AppText>
        <AppText variant="caption">{t(`modes.${mode}.name`)}</AppText>
      </View>
      <MasteryLine collection={collection} />
      <View style={layout.wrap}>
        <Button
          icon="play"
          label={t('home.resume')}
          onPress={() => start(request)}
          style={layout.grow}
        />
        {figures.dueCount > 0 && (
          <Button
            kind="secondary"
            label={t('home.reviewDue', { count: figures.dueCount })}
            onPress={() => start(review)}
            style={layout.grow}
          />
        )}
      </View>
    </Panel>
  );
}
