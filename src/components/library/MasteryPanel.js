import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styles } from '../../styles/components/library/MasteryPanel.styles.js';
import { boxColors } from '../../styles/theme.js';
import { AppText } from '../AppText.js';
import { MeterBar } from '../MeterBar.js';

const TALLEST = 24;
const SHORTEST = 3;

const small = { maxFontSizeMultiplier: 1.2, style: styles.small };

function BoxChart({ boxCounts }) {
  const { t } = useTranslation();
  const most = Math.max(1, ...boxCounts);
  return (
    <View style={styles.chart}>
      <AppText aria-hidden variant="caption" {...small}>
        {t('collection.boxAxis')}
      </AppText>
      {boxCounts.map((count, box) => (
        <View
          key={box}
          accessible
          role="img"
          aria-label={t('collection.boxCount', { box, count })}
          style={styles.box}
        >
          <AppText variant="figure" {...small}>
            {t('common.number', { value: count })}
          </AppText>
          <View
            style={[
              styles.column,
              { height: SHORTEST + (TALLEST * count) / most },
              count > 0 && { backgroundColor: boxColors[box] },
            ]}
          />
          <AppText variant="caption" {...small}>
            {box}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function MasteryPanel({ figures: { mastery, itemCount, boxCounts, dueCount, newCount } }) {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      <View style={styles.figures}>
        <AppText variant="title" tone="title">
          {t('common.percent', { value: mastery })}
          <AppText variant="strong"> {t('collection.mastered')}</AppText>
        </AppText>
        <MeterBar label={t('collection.mastery')} percent={mastery} height={8} />
        <AppText variant="figure" style={styles.counts}>
          {t('collection.dueAndNew', { dueCount, newCount })}
        </AppText>
      </View>
      {itemCount > 0 && <BoxChart boxCounts={boxCounts} />}
    </View>
  );
}
