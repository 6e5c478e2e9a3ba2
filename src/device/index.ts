import type { Alarms } from './alarms';
import type { Cipher } from './cipher';
import type { Clock } from './clock';
import type { EditorView } from './editor-view';
import type { Assets, Files } from './files';
import type { Inference } from './inference';
import type { KeyStore } from './key-store';
import type { Camera, Images } from './media';
import type { Microphone } from './microphone';
import type { ModelSource } from './model-source';
import type { Pickers } from './pickers';
import type { Sockets } from './sockets';
import type { Speaker } from './speaker';
import type { Sql } from './sql';
import type {
  Clipboard,
  Display,
  Launcher,
  Lifecycle,
  Links,
  Locale,
  Network,
  Permissions,
} from './system';
import type { Views } from './views';

/** Everything that the app needs from a phone. An entry point builds one and hands it to `App`. */
export interface Device {
  alarms: Alarms;
  assets: Assets;
  camera: Camera;
  cipher: Cipher;
  clipboard: Clipboard;
  clock: Clock;
  display: Display;
  EditorView: EditorView;
  files: Files;
  images: Images;
  inference: Inference;
  keyStore: KeyStore;
  launcher: Launcher;
  lifecycle: Lifecycle;
  links: Links;
  locale: Locale;
  microphone: Microphone;
  modelSource: ModelSource;
  network: Network;
  permissions: Permissions;
  pickers: Pickers;
  sockets: Sockets;
  speaker: Speaker;
  sql: Sql;
  views: Views;
}
