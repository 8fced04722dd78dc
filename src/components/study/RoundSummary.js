import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MODES } from '../../rules/study/modes.js';
import { layout } from '../../styles/layout.js';
import { styles } from '../../styles/screens/Results.styles.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { Panel } from '../Panel.js';

const MOVES = ['movedUp', 'stayedOnTop', 'reset', 'stayedDown', 'known', 'setAside'];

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

function Score({ record, isCompact }) {
  const { t } = useTranslation();
  const { mode, score, correct, total } = record;
  return (
    <Panel style={[styles.summary, isCompact && styles.shortSummary]}>
      <Icon name={correct === total ? 'trophy' : 'star-circle'} size={48} tone="gold" />
      <AppText variant="heading" style={layout.centreText}>
        {t(`results.praise.${praiseFor(record)}`)}
      </AppText>
      <View style={isCompact ? layout.row : layout.centre}>
        <AppText testID="score" variant="display" tone="title">
          {t('common.number', { value: score })}
        </AppText>
        <AppText variant="caption" style={layout.shrink}>
          {t('results.points', { mode: t(`modes.${mode}.name`) })}
        </AppText>
      </View>
    </Panel>
  );
}

/** A finished session's score, its change in mastery, and what became of its items. */
export function RoundSummary({ record, isCompact }) {
  const { t } = useTranslation();
  const { correct, total, report } = record;
  const { masteryBefore: before, masteryAfter: after } = report;
  const moves = MOVES.filter((move) => report[move] > 0);
  return (
    <>
      {total > 0 && <Score record={record} isCompact={isCompact} />}
      <View style={styles.stats}>
        {total > 0 && (
          <Stat value={t('results.fraction', { correct, total })} caption={t('results.correct')} />
        )}
        <Stat
          value={t('results.masteryChange', { before, after })}
          caption={t('collection.mastery')}
        />
      </View>
      <AppText tone="muted" style={layout.centreText}>
        {moves.map((move) => t(`results.moves.${move}`, { number: report[move] })).join(' · ')}
      </AppText>
    </>
  );
}
