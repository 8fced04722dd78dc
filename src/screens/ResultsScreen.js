import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { RankLine } from '../components/courses/RankLine.js';
import { Screen } from '../components/Screen.js';
import { MissedList } from '../components/study/MissedList.js';
import { RoundSummary } from '../components/study/RoundSummary.js';
import { ChainEnd, ChainPanel, TodayPanel } from '../components/study/TodayPanel.js';
import { Unavailable } from '../components/Unavailable.js';
import { Refusal } from '../rules/Refusal.js';
import { NEW_AT_A_TIME } from '../rules/study/today.js';
import { useDealAhead } from '../state/study/dealing.js';
import { useLeaveResults, useResults } from '../state/study/results.js';
import { undoFor, useStartStudy } from '../state/study/study.js';
import { useStartToday } from '../state/study/today.js';
import { useWindowShape } from '../state/ui/useWindowShape.js';
import { layout } from '../styles/layout.js';

function PassPanel({ pass: { answered, right, done, left } }) {
  const { t } = useTranslation();
  return left === 0 ? (
    <ChainEnd title={t('pass.done')} message={t('pass.firstTime', { right, answered })} />
  ) : (
    <ChainPanel
      title={t('pass.title')}
      figures={t('pass.left', { left })}
      done={done}
      left={left}
    />
  );
}

function NextSteps({ record: { request, today, pass, again, retry } }) {
  const { t } = useTranslation();
  const start = useStartStudy({ replace: true });
  const { learnMore } = useStartToday({ replace: true });
  const leave = useLeaveResults();
  const goesOn = Boolean(today?.next) || pass?.left > 0;
  useDealAhead(goesOn ? request : (retry ?? again));
  const steps = [
    {
      label: t('common.back'),
      kind: goesOn || again || retry ? 'outline' : 'primary',
      onPress: leave,
    },
    again && {
      label: t('results.playAgain'),
      icon: 'replay',
      kind: retry ? 'outline' : 'primary',
      onPress: () => start(again),
    },
    retry && { label: t('results.retry'), icon: 'target', onPress: () => start(retry) },
    goesOn && { label: t('results.nextRound'), icon: 'play', onPress: () => start(request) },
    !goesOn &&
      today?.moreUpTo && {
        label: t('today.learnMore', { number: NEW_AT_A_TIME }),
        kind: 'secondary',
        onPress: () => learnMore(today),
      },
  ];
  return steps.map((step) => step && <Button key={step.label} {...step} style={layout.grow} />);
}

export function ResultsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { data: record, error } = useResults(route.params);
  const { isShort } = useWindowShape();
  if (!record) return <Unavailable error={record === null ? new Refusal('resultsGone') : error} />;

  const undo = undoFor(navigation, record);
  return (
    <Screen
      back={false}
      title={t('results.title')}
      footer={<NextSteps record={record} />}
      actions={undo && <Button kind="quiet" icon="undo" label={t('study.undo')} onPress={undo} />}
    >
      {record.today && <TodayPanel today={record.today} />}
      {record.pass && <PassPanel pass={record.pass} />}
      <RoundSummary record={record} isCompact={isShort || Boolean(record.request.chain)} />
      {record.courseId && <RankLine record={record} />}
      <MissedList title={t('results.missed')} rows={record.missed} />
    </Screen>
  );
}
