import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { pointsForRung } from '../rules/study/scoring.js';
import { useWindowShape } from '../state/ui/useWindowShape.js';
import { layout } from '../styles/layout.js';
import { styles } from '../styles/modes/Millionaire.styles.js';

const LOWEST_RUNG = 22;
const TONES = { won: 'right', current: 'ink', lost: 'wrong', ahead: 'text' };

function standingOf(rung, { answers, phase }) {
  if (rung <= answers.length) return answers[rung - 1].correct ? 'won' : 'lost';
  return rung === answers.length + 1 && phase === 'asking' ? 'current' : 'ahead';
}

/** Every rung, as stairs across the screen. Wide stairs show points, and narrow ones numbers. */
export function Ladder({ state }) {
  const { t } = useTranslation();
  const { isWide, isShort } = useWindowShape();
  const rung = state.answers.length + (state.phase === 'asking' ? 1 : 0);
  const stake = { rung, rungs: state.length, points: pointsForRung(rung) };
  const rise = isShort ? 1.2 : 3;
  return (
    <View
      accessible
      role="img"
      aria-label={t('games.millionaire.ladder', stake)}
      style={styles.ladder}
    >
      {!isShort && (
        <AppText variant="figure" tone="title" maxFontSizeMultiplier={1.2} style={styles.stake}>
          {t('games.millionaire.stake', stake)}
        </AppText>
      )}
      {Array.from({ length: state.length }, (_, index) => {
        const standing = standingOf(index + 1, state);
        return (
          <View
            key={index}
            testID="rung"
            style={[styles.rung, styles[standing], { height: LOWEST_RUNG + rise * index }]}
          >
            <AppText
              variant="figure"
              tone={TONES[standing]}
              allowFontScaling={false}
              style={[layout.centreText, !isWide && styles.smallNumber]}
            >
              {isWide ? pointsForRung(index + 1) : index + 1}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
