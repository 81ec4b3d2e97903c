const VIDEO_STYLE = { width: '100%', height: '100%' };

function Player({ url, shouldAutoplay, isVisible, onReady, onError }) {
  if (!isVisible) return null;
  return (
    <video
      controls
      src={url}
      autoPlay={shouldAutoplay}
      onCanPlay={onReady}
      onError={onError}
      style={VIDEO_STYLE}
    />
  );
}

export const video = { Player };
