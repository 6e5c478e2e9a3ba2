import type { AssistantPorts } from './assistant';
import type { Cipher } from './cipher';
import type { Clock } from './clock';
import type { Assets, Files } from './files';
import type { KeyStore } from './key-store';
import type { Camera, Images } from './media';
import type { NotesPorts } from './notes';
import type { Pickers } from './pickers';
import type { RemindersPorts } from './reminders';
import type { Sockets } from './sockets';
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
export interface Device extends AssistantPorts, NotesPorts, RemindersPorts {
  assets: Assets;
  camera: Camera;
  cipher: Cipher;
  clipboard: Clipboard;
  clock: Clock;
  display: Display;
  files: Files;
  images: Images;
  keyStore: KeyStore;
  launcher: Launcher;
  lifecycle: Lifecycle;
  links: Links;
  locale: Locale;
  network: Network;
  permissions: Permissions;
  pickers: Pickers;
  sockets: Sockets;
  sql: Sql;
  views: Views;
}
