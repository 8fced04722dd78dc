import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styles } from '../../styles/components/study/Today.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { MeterBar } from '../MeterBar.js';
import { Panel } from '../Panel.js';
import { RoundCaption } from './RoundCaption.js';

/** How far a chain of rounds has got: `done` items, and `left` to go. */
export function ChainPanel({ title, figures, done, left, children }) {
  const { t } = useTranslation();
  const total = done + left;
  return (
    <Panel style={styles.panel}>
      <View style={[layout.wrap, layout.spread]}>
        <AppText variant="panelTitle">{title}</AppText>
        <AppText variant="strong">{figures}</AppText>
      </View>
      <View style={layout.row}>
        <MeterBar
          label={title}
          percent={Math.floor((100 * done) / total)}
          tone="sky"
          style={layout.fill}
        />
        <AppText variant="figure">{t('today.share', { done, total })}</AppText>
      </View>
      {children}
    </Panel>
  );
}

export function ChainEnd({ title, message, children }) {
  return (
    <Panel style={[styles.panel, styles.done]}>
      <View style={styles.verdict}>
        <Icon name="check-circle" size={40} tone="right" />
        <View style={layout.fill}>
          <AppText variant="heading">{title}</AppText>
          <AppText tone="muted">{message}</AppText>
        </View>
      </View>
      {children}
    </Panel>
  );
}

/** The day's plan, as Home and Results show it. Children are its buttons. */
export function TodayPanel({ today, children }) {
  const { t } = useTranslation();
  const { dueCount, newCount, doneCount, next, tomorrow } = today;
  if (!next) {
    const isFree = tomorrow.dueCount + tomorrow.newCount === 0;
    const message = t(isFree ? 'today.nothingTomorrow' : 'today.tomorrow', tomorrow);
    return (
      <ChainEnd title={t('today.done')} message={message}>
        {children}
      </ChainEnd>
    );
  }
  return (
    <ChainPanel
      title={t('today.title')}
      figures={t('today.figures', { dueCount, newCount })}
      done={doneCount}
      left={dueCount + newCount}
    >
      {children}
      <RoundCaption {...next.collection} mode={next.mode} isNext />
    </ChainPanel>
  );
}
