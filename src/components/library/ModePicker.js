import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MODES, needsOptions, SESSION_LENGTHS } from '../../rules/study/modes.js';
import { OPTION_COUNT } from '../../rules/study/options.js';
import { awaitsItems } from '../../rules/sync/syncRows.js';
import { useGuardedNavigate } from '../../state/plans/access.js';
import { useCanFormOptions } from '../../state/library/collections.js';
import { useLocks } from '../../state/plans/plan.js';
import { changeSettings, useSettings } from '../../state/ui/settings.js';
import { useStartStudy } from '../../state/study/study.js';
import { rememberStudyChoices, useStudyChoices } from '../../state/study/studyChoices.js';
import { toStudyParams } from '../../state/study/studyRequest.js';
import { styles } from '../../styles/components/library/ModePicker.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Segments, SwitchChip } from '../Choice.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';

/** `obstacle` says why the mode cannot start, and comes before `lockedBy`, a plan's tier. */
function ModePanel({ id, icon, obstacle, lockedBy, onPress }) {
  const { t } = useTranslation();
  const name = t(`modes.${id}.name`);
  const line = obstacle ? t(`errors.${obstacle}`) : t(`modes.${id}.line`);
  const isLocked = !obstacle && Boolean(lockedBy);
  const canStart = !obstacle && !lockedBy;
  const label = t(isLocked ? 'modes.lockedLabel' : 'modes.label', {
    name,
    line,
    plan: isLocked && t(`plans.names.${lockedBy}`),
  });
  return (
    <Touchable
      aria-label={label}
      disabled={Boolean(obstacle)}
      onPress={onPress}
      style={styles.mode}
    >
      <View style={styles.content}>
        <Icon name={icon} size={28} tone={obstacle ? 'muted' : 'figure'} />
        <View style={layout.fill}>
          <AppText variant="panelTitle" tone={obstacle ? 'muted' : undefined}>
            {name}
          </AppText>
          <AppText variant="caption">{line}</AppText>
        </View>
        <View style={[styles.start, !canStart && styles.noStart]}>
          <Icon name={isLocked ? 'lock' : 'play'} size={26} tone={canStart ? 'ink' : 'muted'} />
        </View>
      </View>
    </Touchable>
  );
}

/** `modes` is the registry of views, by mode id. */
export function ModePicker({ collection, modes, dueOnly, onDueOnly }) {
  const { t } = useTranslation();
  const { id: collectionId, figures } = collection;
  const lockOn = useLocks();
  const length = useSettings((settings) => settings.sessionLength);
  const { reverse, byEar } = useStudyChoices(collectionId);
  const canFormOptions = useCanFormOptions(collectionId, reverse);
  const start = useStartStudy();
  const open = useGuardedNavigate();

  function obstacleTo({ choices, drawsAll }) {
    // Only the plan keeps these items away, so the lock is what to show.
    if (awaitsItems(collection) && lockOn({ action: 'read', collection })) return null;
    if (awaitsItems(collection)) return 'notDownloaded';
    if (choices && (figures.itemCount < OPTION_COUNT || !canFormOptions)) return 'tooFewItems';
    if (figures.itemCount === 0) return 'noItems';
    return dueOnly && !drawsAll && figures.dueCount === 0 ? 'nothingDue' : null;
  }

  const panels = Object.entries(modes).map(([mode, { icon }]) => (
    <ModePanel
      key={mode}
      id={mode}
      icon={icon}
      obstacle={obstacleTo({ choices: needsOptions(mode), drawsAll: MODES[mode].rungs })}
      lockedBy={lockOn({ action: 'study', collection, mode })}
      onPress={() => start({ collectionId, mode, length, dueOnly, reverse, byEar })}
    />
  ));
  const freeCount = Object.keys(modes).filter((mode) => MODES[mode].free).length;

  return (
    <View style={layout.tightStack}>
      <View style={[layout.wrap, layout.spread]}>
        <AppText variant="heading" level={2}>
          {t('collection.study')}
        </AppText>
        <View style={layout.wrap}>
          <AppText variant="caption">{t('collection.perSession')}</AppText>
          <Segments
            label={t('collection.sessionLength')}
            options={SESSION_LENGTHS.map((value) => ({ value, label: String(value) }))}
            value={length}
            onChange={(sessionLength) => changeSettings({ sessionLength })}
          />
        </View>
      </View>
      <View style={layout.wrap}>
        <SwitchChip
          icon="clock-outline"
          label={t('collection.due')}
          value={dueOnly}
          onChange={onDueOnly}
        />
        <SwitchChip
          icon="swap-horizontal"
          label={t('collection.reverse')}
          value={reverse}
          onChange={(value) => rememberStudyChoices(collectionId, { reverse: value })}
        />
        <SwitchChip
          icon="ear-hearing"
          label={t('collection.byEar')}
          value={byEar}
          onChange={(value) => rememberStudyChoices(collectionId, { byEar: value })}
        />
      </View>
      <View style={styles.grid}>
        {panels.slice(0, freeCount)}
        <ModePanel
          id="listen"
          icon="headphones"
          obstacle={obstacleTo({})}
          lockedBy={lockOn({ action: 'read', collection })}
          onPress={() => open('Listen', toStudyParams({ collectionId, dueOnly, reverse }))}
        />
        {panels.slice(freeCount)}
      </View>
    </View>
  );
}
