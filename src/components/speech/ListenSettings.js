import { useTranslation } from 'react-i18next';
import { THINKING_SECONDS } from '../../session/listenPlayer.js';
import { changeSettings, useSettings } from '../../state/ui/settings.js';
import { SwitchChip } from '../Choice.js';
import { Panel } from '../Panel.js';
import { SliderField } from './SliderField.js';

export function ListenSettings({ player, state: { repeating } }) {
  const { t } = useTranslation();
  const seconds = useSettings((settings) => settings.listenPauseSeconds);
  return (
    <Panel>
      <SliderField
        label={t('listen.thinkingTime')}
        range={THINKING_SECONDS}
        value={seconds}
        valueText={t('listen.seconds', { value: seconds })}
        onChange={(listenPauseSeconds) => changeSettings({ listenPauseSeconds })}
      />
      <SwitchChip
        icon="repeat-once"
        label={t('listen.repeat')}
        value={repeating}
        onChange={player.toggleRepeat}
      />
    </Panel>
  );
}
