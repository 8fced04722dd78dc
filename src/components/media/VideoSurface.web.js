import { useImperativeHandle, useRef } from 'react';

const STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

/** The browser's own element, which keeps expo-video out of the web download. */
export function VideoSurface({ ref, uri, onPlayingChange, onError }) {
  const video = useRef(null);
  useImperativeHandle(ref, () => ({
    // A pause that overtakes it rejects this. A file that cannot play raises `error` too.
    play: () => video.current.play().catch(() => {}),
    pause: () => video.current.pause(),
  }));
  return (
    <video
      ref={video}
      // Safari draws a first frame only when it is given a time to start from.
      src={`${uri}#t=0.001`}
      playsInline
      disablePictureInPicture
      preload="auto"
      aria-hidden
      tabIndex={-1}
      style={STYLE}
      onPlay={() => onPlayingChange(true)}
      onPause={() => onPlayingChange(false)}
      onError={onError}
    />
  );
}
