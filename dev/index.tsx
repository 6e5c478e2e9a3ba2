/** The preview's entry: the same `App`, handed stand-ins. */
import '@expo/metro-runtime';
// Installs the loader for dynamic imports, which a web export splits into separate bundles.
import 'expo';
import { createElement, type ComponentType } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import { Panel } from './panel/Panel';
import { createPreviewPhone } from './stand-ins/browser/device';
import { connectToHost } from './stand-ins/browser/host-client';

const root = createRoot(document.getElementById('root') as HTMLElement);

const showStopped = () =>
  root.render(
    <p style={{ margin: 'auto' }}>
      The device host has stopped, or the preview is open in another tab. Reload to go on here.
    </p>,
  );

/** Replaces the app with a single view, for the contract tests. */
const renderView = (View: ComponentType | null, props: object) =>
  root.render(<main>{View && createElement(View, props)}</main>);

connectToHost(showStopped).then((host) => {
  const phone = createPreviewPhone(host);
  // The browser tests play the phone's part through this, as a person does through the panel.
  Object.assign(window, { phone, renderView });
  root.render(
    <>
      <main>
        <App device={phone.device} />
      </main>
      <Panel phone={phone} />
    </>,
  );
}, showStopped);
