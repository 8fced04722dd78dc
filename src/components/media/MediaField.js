import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { hasCamera } from '../../platform/pickMedia';
import { errorMessage } from '../../state/ui/errorMessage.js';
import { styles } from '../../styles/components/media/Media.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Segments } from '../Choice.js';
import { Notice } from '../Notice.js';
import { Panel } from '../Panel.js';
import { MediaNotice } from './MediaNotice.js';
import { MediaView } from './MediaView.js';

const SIDES = ['prompt', 'answer'];

/** The editor's panel for an item's `media`. `attachment` comes from `useMediaAttachment`. */
export function MediaField({ media, side, onSide, attachment: { attach, clear, busy, error } }) {
  const { t } = useTranslation();
  const action = { kind: 'outline', style: layout.grow };
  return (
    <Panel title={t('media.title')}>
      {media ? (
        <MediaView media={media} style={styles.preview} />
      ) : (
        <AppText variant="caption">{t('media.hint')}</AppText>
      )}
      {media && (
        <Segments
          label={t('media.side')}
          options={SIDES.map((value) => ({ value, label: t(`media.sides.${value}`) }))}
          value={side}
          onChange={onSide}
        />
      )}
      {/* Above the buttons, since what is below them may be off the screen. */}
      {error && (
        <Notice kind="error" message={errorMessage(error)}>
          {error.code === 'mediaPermission' && (
            <Button
              kind="outline"
              label={t('media.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
        </Notice>
      )}
      <View style={layout.wrap}>
        <Button
          {...action}
          icon="image-outline"
          label={t(media ? 'media.replace' : 'media.choose')}
          aria-label={t(media ? 'media.replaceLabel' : 'media.choose')}
          busy={busy}
          onPress={() => attach('library')}
        />
        {media && (
          <Button
            {...action}
            icon="close"
            label={t('media.remove')}
            aria-label={t('media.removeLabel')}
            disabled={busy}
            onPress={clear}
          />
        )}
      </View>
      {hasCamera() && (
        <View style={layout.wrap}>
          <Button
            {...action}
            icon="camera-outline"
            label={t('media.takePhoto')}
            disabled={busy}
            onPress={() => attach('photo')}
          />
          <Button
            {...action}
            icon="video-outline"
            label={t('media.recordVideo')}
            disabled={busy}
            onPress={() => attach('video')}
          />
        </View>
      )}
      {media && <MediaNotice id={media.id} />}
    </Panel>
  );
}
