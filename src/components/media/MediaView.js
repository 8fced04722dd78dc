import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMediaFile } from '../../state/media/mediaFile.js';
import { styles } from '../../styles/components/media/Media.styles.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { Picture } from './Picture.js';
import { VideoClip } from './VideoClip.js';

const ICONS = { absent: 'cloud-download-outline', broken: 'image-broken-variant' };

function Placeholder({ status, type }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.content, styles.screen, styles.placeholder]}>
      <Icon name={ICONS[status]} tone="muted" />
      <AppText variant="caption" style={layout.centreText}>
        {t(`media.${status}.${type}`)}
      </AppText>
    </View>
  );
}

/** An item's `{ id, type }`, inside the box that `style` gives it. Nothing in it can resize that. */
export function MediaView({ media: { id, type }, isInView = true, style }) {
  const file = useMediaFile(id);
  const [brokenUri, setBrokenUri] = useState(null);
  const status = file.uri === brokenUri ? 'broken' : file.status;
  const onError = () => setBrokenUri(file.uri);
  const kind = type === 'video' ? 'video' : 'image';
  const Content = kind === 'video' ? VideoClip : Picture;

  return (
    <View testID="media" style={[styles.box, style]}>
      {status in ICONS && <Placeholder status={status} type={kind} />}
      {status === 'ready' && (
        <Content key={file.uri} uri={file.uri} isInView={isInView} onError={onError} />
      )}
    </View>
  );
}
