import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styles } from '../../styles/components/library/MasteryPanel.styles.js';
import { boxColors } from '../../styles/theme.js';
import { AppText } from '../AppText.js';
import { MeterBar } from '../MeterBar.js';
import { Panel } from '../Panel.js';

const TALLEST = 36;
const SHORTEST = 4;

function BoxChart({ boxCounts }) {
  const { t } = useTranslation();
  const most = Math.max(1, ...boxCounts);
  return (
    <View style={styles.chart}>
      {boxCounts.map((count, box) => (
        <View
          key={box}
          accessible
          role="img"
          aria-label={t('collection.boxCount', { box, count })}
          style={styles.box}
        >
          <AppText variant="figure" maxFontSizeMultiplier={1.2}>
            {t('common.number', { value: count })}
          </AppText>
          <View
            style={[
              styles.column,
              { height: SHORTEST + (TALLEST * count) / most },
              count > 0 && { backgroundColor: boxColors[box] },
            ]}
          />
          <AppText variant="caption" style={styles.boxName}>
            {t('collection.box', { box })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function MasteryPanel({ figures: { mastery, boxCounts, dueCount, newCount } }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <View style={styles.figures}>
        <AppText variant="title" tone="title">
          {t('common.percent', { value: mastery })}
          <AppText variant="strong"> {t('collection.mastered')}</AppText>
        </AppText>
        <AppText variant="figure">{t('collection.dueAndNew', { dueCount, newCount })}</AppText>
      </View>
      <MeterBar label={t('collection.mastery')} percent={mastery} />
      <BoxChart boxCounts={boxCounts} />
    </Panel>
  );
}
