import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MODES } from '../../rules/study/modes.js';
import { LISTEN } from '../../state/library/useModeStarts.js';
import { styles } from '../../styles/components/library/ModePicker.styles.js';
import { layout } from '../../styles/layout.js';
import { Button } from '../Button.js';
import { Dialog } from '../Dialog.js';
import { LISTEN_ICON, ModeTile } from './ModeTile.js';

/** Starts a session on what `filter` shows: in the mode used last, or in one that is chosen. */
export function StudyThese({ modes, starts, filter }) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  // A ladder always has its full height, so it needs the whole collection.
  const ids = Object.keys(modes).filter((mode) => !MODES[mode].rungs);
  const isFree = (mode) => MODES[mode].free;
  const choices = [...ids.filter(isFree), LISTEN, ...ids.filter((mode) => !isFree(mode))];
  return (
    <View style={layout.wrap}>
      <Button
        icon="play"
        label={t('list.studyThese')}
        onPress={() => starts.start(filter)}
        style={layout.grow}
      />
      <Button kind="outline" label={t('list.chooseMode')} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <Dialog title={t('list.chooseMode')} onClose={() => setChoosing(false)}>
          <View style={styles.tiles}>
            {choices.map((mode) => (
              <ModeTile
                key={mode}
                across
                isForShown
                mode={mode}
                icon={modes[mode]?.icon ?? LISTEN_ICON}
                {...starts.statusOf(mode)}
                onPress={() => {
                  setChoosing(false);
                  starts.start({ mode, ...filter });
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </View>
  );
}
