import { memo, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSpeech } from '../../state/speech/speech.js';
import { useKeys } from '../../state/ui/useKeys.js';
import { useWindowShape } from '../../state/ui/useWindowShape.js';
import { styles } from '../../styles/components/study/OptionList.styles.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';
import { SpokenText } from './SpokenText.js';
import { RevealContext } from './StudyLayout.js';

const MARKS = { right: 'check-bold', wrong: 'close-thick' };
// Drawn as icons, so that an option's text is its answer and nothing else.
const NUMBERS = ['numeric-1', 'numeric-2', 'numeric-3', 'numeric-4'];

const speechKeyOf = (index) => `option-${index}`;

const OptionContent = memo(function OptionContent({ option, index, verdict, isSpoken }) {
  return (
    <View style={styles.content}>
      <View style={styles.marker}>
        <Icon
          name={MARKS[verdict] ?? (isSpoken ? 'volume-high' : NUMBERS[index])}
          size={24}
          tone={verdict ?? 'figure'}
        />
      </View>
      <SpokenText
        testID="option"
        variant="strong"
        side={option}
        speechKey={speechKeyOf(index)}
        style={[styles.text, option.text.length > 60 && styles.longText]}
      />
    </View>
  );
});

function Option({ option, index, verdict, isOpen, isCompact, onPress }) {
  const { t } = useTranslation();
  const isSpoken = useSpeech((speech) => speech.speakingKey === speechKeyOf(index));
  const row = useRef(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (verdict === 'right') reveal(row.current);
  }, [verdict, reveal]);
  return (
    <Touchable
      ref={row}
      aria-label={verdict ? t(`study.option.${verdict}`, { text: option.text }) : option.text}
      aria-keyshortcuts={String(index + 1)}
      accessibilityLanguage={option.lang}
      disabled={!isOpen}
      onPress={onPress}
      style={[
        styles.option,
        isCompact && styles.compact,
        isSpoken && styles.spoken,
        styles[verdict],
      ]}
    >
      <OptionContent option={option} index={index} verdict={verdict} isSpoken={isSpoken} />
    </Touchable>
  );
}

/** The options of a session's question, chosen by tap or by the keys 1 to 4. */
export function OptionList({ state, onChoose }) {
  const { question, outcome, removedOptions } = state;
  const { isLow: isCompact } = useWindowShape();
  useKeys(
    Object.fromEntries(question.options.map((_, index) => [index + 1, () => onChoose(index)])),
  );

  function verdictOn(index) {
    if (outcome && index === question.rightIndex) return 'right';
    return index === outcome?.chosen ? 'wrong' : null;
  }

  return (
    <View style={styles.list}>
      {question.options.map((option, index) =>
        removedOptions.includes(index) ? (
          <View key={index} style={[styles.gap, isCompact && styles.compact]} />
        ) : (
          <Option
            key={index}
            option={option}
            index={index}
            verdict={verdictOn(index)}
            isOpen={!outcome}
            isCompact={isCompact}
            onPress={() => onChoose(index)}
          />
        ),
      )}
    </View>
  );
}
