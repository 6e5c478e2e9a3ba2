import { useEffect, useEffectEvent, useRef } from 'react';
import { failure } from '../base/failure';
import { createBridge } from '../engines/bridge';
import { engineFailure } from '../engines/failures';
import { useLoaded } from './loading';
import { useDevice } from './phone';
import { useSession } from './session';

interface EnginePageProps<Page, Events> {
  /** A folder under `pages/`. */
  name: string;
  label: string;
  /** What the page may call. Those given when it connects are used for as long as it lives. */
  events: Events;
  /** The page's functions come wrapped, since React would take them for a promise or an updater. */
  onConnect: (connection: { page: Page }) => void;
  onCrash: () => void;
}

/** Runs one of the app's pages in a web view that can reach only the loopback server. */
export function EnginePage<Page extends object, Events extends object>({
  name,
  label,
  events,
  onConnect,
  onCrash,
}: EnginePageProps<Page, Events>) {
  const { WebPage } = useDevice().views;
  const { loopback } = useSession();
  const { value: url, error } = useLoaded(name, () =>
    loopback.assetUrl(`pages/${name}/index.html`),
  );
  const bridge = useRef<ReturnType<typeof createBridge<Page, Events>>>(null);

  const reportNoServer = useEffectEvent(onCrash);
  useEffect(() => {
    if (error) reportNoServer();
  }, [error]);
  useEffect(() => () => bridge.current?.close(failure('cancelled')), []);

  if (!url) return null;
  return (
    <WebPage
      url={url}
      label={label}
      onConnect={(post) => {
        bridge.current = createBridge<Page, Events>(events, post);
        onConnect({ page: bridge.current.remote });
      }}
      onMessage={(message) => bridge.current?.receive(message)}
      onCrash={() => {
        bridge.current?.close(engineFailure('pageCrashed'));
        onCrash();
      }}
    />
  );
}
