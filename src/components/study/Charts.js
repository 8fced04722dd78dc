import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { answerTotals, inWeeks } from '../../rules/study/stats.js';
import { layout } from '../../styles/layout.js';
import { styles } from '../../styles/screens/Progress.styles.js';
import { colors } from '../../styles/theme.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';

const BAR_WIDTH = 0.72;
const TALLEST = 40;
const SHORTEST = 4;

const answersOn = ({ right, wrong }) => right + wrong;

/** One path draws a bar for every day, each between two heights. */
const bars = (days, most, span) =>
  days
    .map((day, index) => {
      const [from, to] = span(day);
      return `M${index} ${most - from}V${most - to}h${BAR_WIDTH}V${most - from}z`;
    })
    .join('');

const Key = ({ icon, tone, label }) => (
  <View style={styles.key}>
    <Icon name={icon} tone={tone} size={18} />
    <AppText variant="caption">{label}</AppText>
  </View>
);

/** A bar a day, the right answers under the missed ones. A screen reader hears it week by week. */
export function AnswerChart({ days }) {
  const { t } = useTranslation();
  const most = Math.max(...days.map(answersOn));
  return (
    <View>
      <AppText variant="caption">{t('progress.most', { most })}</AppText>
      <View style={styles.plot}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${days.length} ${most}`}
            preserveAspectRatio="none"
          >
            <Path fill={colors.gold} d={bars(days, most, (day) => [0, day.right])} />
            <Path fill={colors.sky} d={bars(days, most, (day) => [day.right, answersOn(day)])} />
          </Svg>
        </View>
        {inWeeks(days).map((week) => {
          const { total: count, percent } = answerTotals(week);
          const [{ start }] = week;
          const daily = week.map(answersOn).join(', ');
          const label = t('progress.week', { start, count, percent, daily });
          return <View key={start} accessible role="img" aria-label={label} style={layout.fill} />;
        })}
      </View>
      <View aria-hidden style={[layout.wrap, layout.spread]}>
        <AppText variant="caption">{t('progress.date', days[0])}</AppText>
        <View style={layout.row}>
          <Key icon="checkbox-marked" tone="gold" label={t('progress.right')} />
          <Key icon="close-box" tone="sky" label={t('progress.wrong')} />
        </View>
        <AppText variant="caption">{t('today.title')}</AppText>
      </View>
    </View>
  );
}

/** A row of seven bars for each week, starting today. */
export function DueChart({ days }) {
  const { t } = useTranslation();
  const most = Math.max(1, ...days.map(({ count }) => count));
  return inWeeks(days).map((week) => (
    <View key={week[0].start} style={styles.week}>
      {week.map((day) => {
        const isToday = day === days[0];
        return (
          <View
            key={day.start}
            accessible
            role="img"
            aria-label={t(isToday ? 'progress.dueToday' : 'progress.dueOn', day)}
            style={styles.day}
          >
            <AppText variant="figure" maxFontSizeMultiplier={1.2} style={styles.small}>
              {day.count}
            </AppText>
            <View
              style={[
                styles.bar,
                { height: SHORTEST + (TALLEST * day.count) / most },
                day.count > 0 && { backgroundColor: isToday ? colors.gold : colors.sky },
              ]}
            />
            <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.small}>
              {t(isToday ? 'today.title' : 'progress.weekday', day)}
            </AppText>
          </View>
        );
      })}
    </View>
  ));
}
