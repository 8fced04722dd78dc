import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { recoverFocus } from '../../platform/page';
import { useScreenTitle } from '../../state/ui/useScreenTitle.js';
import { styles } from '../../styles/components/study/StudyLayout.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { IconButton } from '../Button.js';
import { Icon } from '../Icon.js';
import { MeterBar } from '../MeterBar.js';

export function SessionBar({ state: { mode, answers, phase, length, score, turn }, onLeave }) {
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
        percent={Math.round((100 * answers.length) / length)}
        tone="sky"
        style={layout.fill}
      />
      <View accessible role="img" aria-label={t('study.score', { score })} style={styles.score}>
        <Icon name="star" tone="gold" size={20} />
        <AppText testID="score" variant="strong" tone="title">
          {t('common.number', { value: score })}
        </AppText>
      </View>
    </View>
  );
}
