import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { MODES } from '../../rules/study/modes.js';
import { LISTEN } from '../../state/library/useModeStarts.js';
import { useWindowShape } from '../../state/ui/useWindowShape.js';
import { styles } from '../../styles/components/library/ModePicker.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { GameTile, LISTEN_ICON, ModeTile } from './ModeTile.js';

// Below this width the names no longer fit side by side.
const NARROW = 350;

/** `modes` is the registry of views, by mode id. Listen alone follows the `list`'s filter. */
export function ModePicker({ modes, starts, list: { filter, tally } }) {
  const { t } = useTranslation();
  const { width, isWide, isShort } = useWindowShape();
  const { fontScale } = useWindowDimensions();
  const isNarrow = width / (isWide ? 2 : 1) / fontScale < NARROW;
  const across = isNarrow || (isWide && !isShort);
  const ids = Object.keys(modes);
  // Whatever stops any mode stops this one too, so it is said once for them all.
  const { obstacle } = starts.statusOf('multiple');
  const showsNothingToStudy = tally && tally.itemCount === tally.asideCount;
  const propsOf = (mode) => ({
    ...starts.statusOf(mode),
    mode,
    icon: modes[mode].icon,
    onPress: () => starts.start({ mode }),
  });

  return (
    <View style={layout.tightStack}>
      <View style={styles.tiles}>
        {ids
          .filter((mode) => MODES[mode].free)
          .map((mode) => (
            <ModeTile key={mode} across={across} {...propsOf(mode)} />
          ))}
        <ModeTile
          {...starts.statusOf(LISTEN)}
          {...(showsNothingToStudy && { obstacle: 'nothingToStudy' })}
          mode={LISTEN}
          icon={LISTEN_ICON}
          across={across}
          note={filter && t('collection.listensToShown')}
          onPress={() => starts.start({ mode: LISTEN, ...filter })}
        />
      </View>
      <View style={styles.games}>
        {ids
          .filter((mode) => !MODES[mode].free)
          .map((mode) => (
            <GameTile key={mode} isHalf={isNarrow} {...propsOf(mode)} />
          ))}
      </View>
      {obstacle && (
        <View>
          <AppText variant="figure" style={layout.centreText}>
            {t(`errors.${obstacle}`)}
          </AppText>
          {obstacle === 'tooFewItems' && (
            <AppText variant="caption" style={layout.centreText}>
              {t('collection.needsFourAnswers')}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}
