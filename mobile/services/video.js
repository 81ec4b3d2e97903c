import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';

// The app is locked to portrait, so full screen has to ask for landscape.
const FULLSCREEN_OPTIONS = { enable: true, orientation: 'landscape' };

/**
 * Plays an MP4 file or an HLS stream with the platform's controls. `onReady` reports that playback
 * can start and `onError` that it failed. Playback pauses when `isVisible` becomes false.
 */
function Player({ url, shouldAutoplay, isVisible, onReady, onError, style }) {
  const player = useVideoPlayer(url, (newPlayer) => {
    if (shouldAutoplay) newPlayer.play();
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    if (status === 'readyToPlay') onReady();
    if (status === 'error') onError();
  }, [status, onReady, onError]);

  useEffect(() => {
    if (!isVisible) player.pause();
  }, [isVisible, player]);

  return (
    <VideoView
      player={player}
      nativeControls
      fullscreenOptions={FULLSCREEN_OPTIONS}
      // Android's default SurfaceView ignores the rounded corners of its parent.
      surfaceType="textureView"
      style={style}
    />
  );
}

export const video = { Player };
