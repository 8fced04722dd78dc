import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { Icon } from '../components/Icon.js';
import { RankLine } from '../components/courses/RankLine.js';
import { Panel } from '../components/Panel.js';
import { Screen } from '../components/Screen.js';
import { SpeakButton } from '../components/speech/SpeakButton.js';
import { Unavailable } from '../components/Unavailable.js';
import { Refusal } from '../rules/Refusal.js';
import { MODES } from '../rules/study/modes.js';
import { undoFor, useResults, useStartStudy } from '../state/study/study.js';
import { useWindowShape } from '../state/ui/useWindowShape.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/screens/Results.styles.js';

function praiseFor({ mode, correct, total }) {
  if (total - correct === MODES[mode].lives) return 'lost';
  if (correct === total) return 'perfect';
  return correct * 2 >= total ? 'good' : 'start';
}

const Stat = ({ value, caption }) => (
  <Panel style={styles.stat}>
    <AppText variant="heading">{value}</AppText>
    <AppText variant="caption">{caption}</AppText>
  </Panel>
);

function Missed({ missed }) {
  const { t } = useTranslation();
  return (
    <View style={layout.tightStack}>
      <AppText variant="heading" level={2}>
        {t('results.missed')}
      </AppText>
      {missed.map(({ prompt, answer }, index) => (
        <View key={index} style={styles.missed}>
          <View style={layout.fill}>
            <AppText variant="strong" lang={prompt.lang} dir="auto">
              {prompt.text}
            </AppText>
            <AppText tone="muted" lang={answer.lang} dir="auto">
              {answer.text}
            </AppText>
          </View>
          <SpeakButton
            speechKey={`missed-${index}`}
            side={prompt}
            label={t('collection.playItem', { prompt: prompt.text })}
          />
        </View>
      ))}
    </View>
  );
}

export function ResultsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { data: record, error } = useResults(route.params);
  const playAgain = useStartStudy({ replace: true });
  const { isShort } = useWindowShape();
  if (!record) return <Unavailable error={record === null ? new Refusal('resultsGone') : error} />;

  const { mode, score, correct, total, report } = record;
  const undo = undoFor(navigation, record);
  const footer = (
    <>
      <Button
        kind="outline"
        label={t('common.back')}
        onPress={navigation.goBack}
        style={layout.grow}
      />
      <Button
        icon="replay"
        label={t('results.playAgain')}
        onPress={() => playAgain(report.request)}
        style={layout.grow}
      />
    </>
  );
  return (
    <Screen
      back={false}
      title={t('results.title')}
      footer={footer}
      actions={undo && <Button kind="quiet" icon="undo" label={t('study.undo')} onPress={undo} />}
    >
      <Panel style={[styles.summary, isShort && styles.shortSummary]}>
        <Icon name={correct === total ? 'trophy' : 'star-circle'} size={48} tone="gold" />
        <AppText variant="heading" style={layout.centreText}>
          {t(`results.praise.${praiseFor(record)}`)}
        </AppText>
        <AppText testID="score" variant="display" tone="title">
          {t('common.number', { value: score })}
        </AppText>
        <AppText variant="caption">
          {t('results.points', { mode: t(`modes.${mode}.name`) })}
        </AppText>
      </Panel>
      <View style={styles.stats}>
        <Stat value={t('results.fraction', { correct, total })} caption={t('results.correct')} />
        <Stat
          value={t('results.masteryChange', {
            before: report.masteryBefore,
            after: report.masteryAfter,
          })}
          caption={t('collection.mastery')}
        />
      </View>
      <AppText tone="muted" style={layout.centreText}>
        {t('results.moves', { up: report.movedUp, reset: report.reset })}
      </AppText>
      {record.courseId && <RankLine record={record} />}
      {record.missed.length > 0 && <Missed missed={record.missed} />}
    </Screen>
  );
}
