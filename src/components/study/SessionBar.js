import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { recoverFocus } from '../../platform/page';
import { MODES } from '../../rules/study/modes.js';
import { latestDismissal } from '../../session/moves.js';
import { useScreenTitle } from '../../state/ui/useScreenTitle.js';
import { styles } from '../../styles/components/study/StudyLayout.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { IconButton } from '../Button.js';
import { Icon } from '../Icon.js';
import { MeterBar } from '../MeterBar.js';
import { CardActions } from './CardActions.js';
import { RoundCaption } from './RoundCaption.js';

/** How the round is played or, until the next answer, what a card action has just done. */
export function SessionCaption({ session: { collection, request }, state }) {
  const { t } = useTranslation();
  const dismissal = latestDismissal(state);
  return (
    <View style={styles.underBar}>
      {dismissal ? (
        <AppText variant="figure" numberOfLines={1} style={layout.centreText}>
          {t(`study.actions.${dismissal.kind}.done`, dismissal.question.prompt)}
        </AppText>
      ) : (
        <RoundCaption
          {...request}
          title={request.chain === 'today' && collection.title}
          mode={state.mode}
        />
      )}
    </View>
  );
}

export function SessionBar({ session, state, onLeave }) {
  const { mode, answers, phase, length, score, turn } = state;
  const { t } = useTranslation();
  const modeName = t(`modes.${mode}.name`);
  const heading = useScreenTitle(modeName);
  useEffect(() => recoverFocus(heading.current), [heading, turn, phase]);
  const number = answers.length + (phase === 'asking' ? 1 : 0);
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t('study.leave')} onPress={onLeave} />
      <AppText
        ref={heading}
        level={1}
        variant="strong"
        aria-label={t('study.position', { mode: modeName, number, length })}
      >
        {t('study.counter', { number, length })}
      </AppText>
      <MeterBar
        label={t('study.progress')}
        percent={Math.round((100 * answers.length) / Math.max(1, length))}
        tone="sky"
        style={layout.fill}
      />
      <View accessible role="img" aria-label={t('study.score', { score })} style={styles.score}>
        <Icon name="star" tone="gold" size={20} />
        <AppText testID="score" variant="strong" tone="title">
          {t('common.number', { value: score })}
        </AppText>
      </View>
      {MODES[mode].cardActions && <CardActions session={session} />}
    </View>
  );
}
