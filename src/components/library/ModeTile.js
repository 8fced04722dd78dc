import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styles } from '../../styles/components/library/ModePicker.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';

export const LISTEN_ICON = 'headphones';

/** A mode's name, its line or what stops it, and the props of its button. */
function useModeWords({ mode, obstacle, lockedBy, note, isForShown }) {
  const { t } = useTranslation();
  const name = t(`modes.${mode}.name`);
  const line = obstacle ? t(`errors.${obstacle}`) : (note ?? t(`modes.${mode}.line`));
  const label = t(lockedBy ? 'modes.lockedLabel' : 'modes.label', {
    name,
    line,
    plan: lockedBy && t(`plans.names.${lockedBy}`),
  });
  const spoken = isForShown ? t('modes.shownLabel', { label }) : label;
  return { name, line, button: { 'aria-label': spoken, disabled: Boolean(obstacle) } };
}

/** One of the large ways to study: a third of a row, or `across` the whole of one, with its line. */
export function ModeTile({ icon, across, onPress, ...status }) {
  const { obstacle, lockedBy, note } = status;
  const { name, line, button } = useModeWords(status);
  const canStart = !obstacle && !lockedBy;
  return (
    <Touchable {...button} onPress={onPress} style={[styles.tile, across && styles.across]}>
      <View style={across ? styles.beside : styles.stacked}>
        <View style={[styles.start, !canStart && styles.noStart]}>
          <Icon name={lockedBy ? 'lock' : icon} size={26} tone={canStart ? 'ink' : 'muted'} />
        </View>
        <View style={across ? layout.fill : [layout.grow, layout.centre]}>
          <AppText
            variant="panelTitle"
            tone={obstacle ? 'muted' : undefined}
            style={!across && styles.name}
          >
            {name}
          </AppText>
          {Boolean(across || (note && !obstacle)) && (
            <AppText variant="caption" style={!across && styles.small}>
              {line}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

export function GameTile({ icon, isHalf, onPress, ...status }) {
  const { obstacle, lockedBy } = status;
  const { name, button } = useModeWords(status);
  return (
    <Touchable {...button} onPress={onPress} style={[styles.game, isHalf && styles.half]}>
      <View style={[styles.gameContent, obstacle && styles.dimmed]}>
        <View>
          <Icon name={icon} size={24} tone="figure" />
          {lockedBy && (
            <View style={styles.lock}>
              <Icon name="lock" size={14} tone="muted" />
            </View>
          )}
        </View>
        <AppText variant="figure" tone="text" style={styles.gameName}>
          {name}
        </AppText>
      </View>
    </Touchable>
  );
}
