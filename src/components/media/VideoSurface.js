import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useImperativeHandle } from 'react';
import { styles } from '../../styles/components/media/Media.styles.js';

function rewind(player) {
  player.pause();
  player.currentTime = 0;
}

/** A video's picture, without controls. `ref` gets `play()` and `pause()`. It rewinds at its end. */
export function VideoSurface({ ref, uri, onPlayingChange, onError }) {
  const player = useVideoPlayer(uri);
  useImperativeHandle(ref, () => ({ play: () => player.play(), pause: () => player.pause() }));
  useEventListener(player, 'playingChange', ({ isPlaying }) => onPlayingChange(isPlaying));
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  useEventListener(player, 'playToEnd', () => rewind(player));
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      allowsVideoFrameAnalysis={false}
      // Android's default surface neither turns with the card nor keeps to its corners.
      surfaceType="textureView"
      style={styles.content}
    />
  );
}
