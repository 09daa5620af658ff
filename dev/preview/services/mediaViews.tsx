import { useEffect, useEffectEvent, useRef, type CSSProperties } from 'react';

import type { HtmlViewProps, VideoPlayerProps } from '../../../src/native/mediaServices';

export const FILL_STYLE: CSSProperties = {
  border: 0,
  height: '100%',
  position: 'absolute',
  width: '100%',
};

const BRIDGE_SCRIPT =
  '<script>ReactNativeWebView = { postMessage: text => parent.postMessage(text, "*") }</script>';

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
  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<unknown>) => {
    if (source === frame.current?.contentWindow && typeof data === 'string') {
      onMessage(data);
    }
  });
  useEffect(() => {
    const listener = (event: MessageEvent<unknown>) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);
  // axe cannot scan a `srcdoc` frame, whose location has no origin.
  useEffect(() => {
    const page = html.replace('<head>', `<head>${BRIDGE_SCRIPT}`);
    const url = URL.createObjectURL(new Blob([page], { type: 'text/html;charset=utf-8' }));
    frame.current?.contentWindow?.location.replace(url);
    return () => URL.revokeObjectURL(url);
  }, [html]);
  return <iframe ref={frame} style={FILL_STYLE} title={label} />;
}
