import { useEffect, useEffectEvent, useRef, type CSSProperties } from 'react';

import type { HtmlViewProps, VideoPlayerProps } from '../../../src/native/mediaServices';

export const FILL_STYLE: CSSProperties = {
  border: 0,
  height: '100%',
  position: 'absolute',
  width: '100%',
};

/** Browser extensions and axe also post from the frame, so the page's messages have their own key. */
const BRIDGE_SCRIPT = `<script>
  ReactNativeWebView = { postMessage: webViewText => parent.postMessage({ webViewText }, '*') };
</script>`;

type FrameMessage = MessageEvent<{ webViewText?: string } | null>;

export function VideoPlayer({ uri, isPaused, onLoad, onError }: VideoPlayerProps) {
  const videoElement = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (isPaused) {
      videoElement.current?.pause();
    }
  }, [isPaused]);
  return (
    <video
      autoPlay={!isPaused}
      controls
      onError={onError}
      onLoadedData={onLoad}
      ref={videoElement}
      src={uri}
      style={FILL_STYLE}
    />
  );
}

export function HtmlView({ html, label, onMessage }: HtmlViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const handleMessage = useEffectEvent(({ source, data }: FrameMessage) => {
    if (source === frame.current?.contentWindow && data?.webViewText !== undefined) {
      onMessage(data.webViewText);
    }
  });
  useEffect(() => {
    const listener = (event: FrameMessage) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);
  return (
    <iframe
      ref={frame}
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={FILL_STYLE}
      title={label}
    />
  );
}
