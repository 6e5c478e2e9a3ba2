import type { Device } from '../device';
import { assistantPorts } from './assistant';
import { camera } from './camera';
import { cipher } from './cipher';
import { clock } from './clock';
import { display } from './display';
import { assets, files } from './files';
import { images } from './images';
import { keyStore } from './key-store';
import { locale } from './locale';
import { notesPorts } from './notes';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { remindersPorts } from './reminders';
import { sockets } from './sockets';
import { sql } from './sql';
import { clipboard, launcher, lifecycle, links, network } from './system';
import { DateInput } from './views/DateInput';
import { Picture } from './views/Picture';
import { Video } from './views/Video';
import { Viewfinder } from './views/Viewfinder';
import { WebPage } from './views/WebPage';

export const phone: Device = {
  ...assistantPorts,
  ...notesPorts,
  ...remindersPorts,
  assets,
  camera,
  cipher,
  clipboard,
  clock,
  display,
  files,
  images,
  keyStore,
  launcher,
  lifecycle,
  links,
  locale,
  network,
  permissions,
  pickers,
  sockets,
  sql,
  views: { DateInput, Picture, Video, Viewfinder, WebPage },
};
