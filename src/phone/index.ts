import Constants from 'expo-constants';
import { fetch } from 'expo/fetch';
import type { Device } from '../device';
import { alarms } from './alarms';
import { camera } from './camera';
import { cipher } from './cipher';
import { clock } from './clock';
import { display } from './display';
import { EditorView } from './EditorView';
import { assets, files } from './files';
import { images } from './images';
import { inference } from './inference';
import { keyStore } from './key-store';
import { locale } from './locale';
import { microphone } from './microphone';
import { httpModelSource, type ModelSettings } from './model-source';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { sockets } from './sockets';
import { speaker } from './speaker';
import { sql } from './sql';
import { clipboard, launcher, lifecycle, links, network } from './system';
import { DateInput } from './views/DateInput';
import { Picture } from './views/Picture';
import { Video } from './views/Video';
import { Viewfinder } from './views/Viewfinder';
import { WebPage } from './views/WebPage';

const modelSettings = Constants.expoConfig?.extra?.model as ModelSettings | undefined;

export const phone: Device = {
  alarms,
  assets,
  camera,
  cipher,
  clipboard,
  clock,
  display,
  EditorView,
  files,
  images,
  inference,
  keyStore,
  launcher,
  lifecycle,
  links,
  locale,
  microphone,
  modelSource: httpModelSource(fetch, modelSettings),
  network,
  permissions,
  pickers,
  sockets,
  speaker,
  sql,
  views: { DateInput, Picture, Video, Viewfinder, WebPage },
};
