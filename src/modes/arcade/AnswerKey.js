import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { SpokenText } from '../../components/study/SpokenText.js';
import { Touchable } from '../../components/Touchable.js';
import { useSpeech } from '../../state/speech/speech.js';
import { useWindowShape } from '../../state/ui/useWindowShape.js';
import { styles as optionStyles } from '../../styles/components/study/OptionList.styles.js';
import { styles } from '../../styles/modes/Arcade.styles.js';
import { verdictOn } from './verdictOn.js';

const LONGEST_IN_TWO_COLUMNS = 24;
const LONGEST_ON_ONE_LINE = 32;
const MARKS = { right: 'check-bold', wrong: 'close-thick' };

const longestIn = ({ options }) => Math.max(...options.map(({ text }) => text.length));

export const needsFourRows = (question) => longestIn(question) > LONGEST_IN_TWO_COLUMNS;

function Entry({ option, index, outcome, isHalf, isLong, onPress }) {
  const { isLow } = useWindowShape();
  const { t } = useTranslation();
  const speechKey = `option-${index}`;
  const isSpoken = useSpeech((speech) => speech.speakingKey === speechKey);
  const verdict = verdictOn(index, outcome);
  const letter = t('games.arcade.letters')[index];
  const text = t('games.arcade.entry', { letter, text: option.text });
  const Row = onPress ? Touchable : View;
  return (
    <Row
      {...(onPress ? { onPress, disabled: Boolean(outcome) } : { accessible: true, role: 'group' })}
      aria-label={verdict ? t(`study.option.${verdict}`, { text }) : text}
      style={[
        optionStyles.option,
        styles.entry,
        isHalf && styles.halfEntry,
        isSpoken && optionStyles.spoken,
        optionStyles[verdict],
      ]}
    >
      <View style={styles.entryContent}>
        <View style={[styles.letter, verdict && styles[`${verdict}Letter`]]}>
          {verdict ? (
            <Icon name={MARKS[verdict]} size={18} tone="ink" />
          ) : (
            <AppText variant="strong" tone="ink" maxFontSizeMultiplier={1.3}>
              {letter}
            </AppText>
          )}
        </View>
        <SpokenText
          testID="option"
          variant={isLong ? 'caption' : 'strong'}
          tone="text"
          side={option}
          speechKey={speechKey}
          style={[styles.entryText, isLong && styles.longText, isLong && isLow && styles.smallText]}
        />
      </View>
    </Row>
  );
}

/** The text of each lettered target. With `onPick`, its rows are buttons. */
export function AnswerKey({ state: { question, outcome }, onPick }) {
  return (
    <View style={styles.key}>
      {question.options.map((option, index) => (
        <Entry
          key={index}
          option={option}
          index={index}
          outcome={outcome}
          isHalf={!needsFourRows(question)}
          isLong={longestIn(question) > LONGEST_ON_ONE_LINE}
          onPress={onPick && (() => onPick(index))}
        />
      ))}
    </View>
  );
}
