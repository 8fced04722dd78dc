import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasKeyboard } from '../../platform/keyboard';
import { useKeys } from '../../state/ui/useKeys.js';
import { styles } from '../../styles/components/study/OptionList.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Icon } from '../Icon.js';

/**
 * "Continue" after a miss. It keeps its space when empty, so that nothing shifts and a second tap
 * on it lands on nothing. Until there is an outcome it shows its children, or a `keyHint`.
 */
export function Verdict({ outcome, onContinue, keyHint, children }) {
  const { t } = useTranslation();
  useKeys(outcome ? { Enter: onContinue, ' ': onContinue } : {});
  return (
    <View style={styles.verdict}>
      {!outcome && children}
      {!outcome && keyHint && hasKeyboard() && (
        <AppText variant="caption" style={layout.centreText}>
          {keyHint}
        </AppText>
      )}
      {outcome?.correct && (
        <View style={[layout.row, layout.centre]}>
          <Icon name="check-circle" tone="right" size={26} />
          <AppText variant="heading" tone="right">
            {t('study.right')}
          </AppText>
        </View>
      )}
      {outcome && !outcome.correct && <Button label={t('study.continue')} onPress={onContinue} />}
    </View>
  );
}
