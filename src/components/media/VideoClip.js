import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { speaker } from '../../state/speech/speech.js';
import { styles } from '../../styles/components/media/Media.styles.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';
import { VideoSurface } from './VideoSurface';

/** Plays on a tap, never by itself. Of a video and speech, whichever starts stops the other. */
export function VideoClip({ uri, isInView, onError }) {
  const { t } = useTranslation();
  const surface = useRef(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const mayPlay = useIsFocused() && isInView;

  useEffect(() => {
    if (!mayPlay) surface.current.pause();
  }, [mayPlay]);

  useEffect(
    () =>
      speaker.store.subscribe(({ speakingKey }) => {
        if (speakingKey !== null) surface.current?.pause();
      }),
    [],
  );

  function play() {
    speaker.stop();
    surface.current.play();
  }

  function notePlaying(isNow) {
    // A headset's button starts a video too.
    if (isNow) speaker.stop();
    setIsPlaying(isNow);
  }

  return (
    <View style={[styles.content, styles.screen]}>
      <VideoSurface ref={surface} uri={uri} onPlayingChange={notePlaying} onError={onError} />
      <Touchable
        aria-label={t(isPlaying ? 'media.pause' : 'media.play')}
        disabled={!isInView}
        onPress={isPlaying ? () => surface.current.pause() : play}
        style={[styles.content, isPlaying ? styles.corner : styles.middle]}
      >
        <View style={isPlaying ? styles.cornerBadge : styles.playBadge}>
          {isPlaying ? <Icon name="pause" size={18} /> : <Icon name="play" size={32} tone="ink" />}
        </View>
      </Touchable>
    </View>
  );
}
