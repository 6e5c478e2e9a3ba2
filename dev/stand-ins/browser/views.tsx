import type { DateInputProps, VideoProps, WebPageProps } from '../../../src/device/views';

export const FILL = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  border: 0,
} as const;

export function Video({ url, label, onPlayingChange, onError }: VideoProps) {
  return (
    <video
      src={url}
      aria-label={label}
      controls
      controlsList="nodownload noremoteplayback"
      disablePictureInPicture
      style={FILL}
      onPlay={() => onPlayingChange(true)}
      onPause={() => onPlayingChange(false)}
      onError={onError}
    />
  );
}

export function WebPage({ url, label, onConnect, onMessage }: WebPageProps) {
  function connect(frame: HTMLIFrameElement) {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<string>) => onMessage(data);
    frame.contentWindow?.postMessage('connect', new URL(url).origin, [port2]);
    onConnect((message) => port1.postMessage(message));
  }
  return (
    <iframe
      src={url}
      title={label}
      sandbox="allow-scripts allow-same-origin"
      style={FILL}
      onLoad={(event) => connect(event.currentTarget)}
    />
  );
}

export function DateInput({ mode, value, label, color, onChange }: DateInputProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max="9999-12-31"
      required
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        flex: 1,
        minWidth: 0,
        padding: 12,
        border: 0,
        background: 'none',
        color,
        font: '16px Roboto, system-ui',
        outline: 0,
      }}
    />
  );
}
