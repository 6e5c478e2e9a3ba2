import type { ComponentType, Ref } from 'react';
import type { Bytes } from './bytes';

export interface PictureProps {
  bytes: Bytes;
  mime: string;
  fit: 'cover' | 'contain';
  /** Empty when the picture only decorates a control that has its own label. */
  label: string;
  onLoad?: (size: { width: number; height: number }) => void;
  onError?: () => void;
}

export interface VideoProps {
  url: string;
  label: string;
  onPlayingChange: (playing: boolean) => void;
  onError: () => void;
}

export interface ViewfinderHandle {
  /** A full-size JPEG, to memory. Its orientation may be in its EXIF data. */
  takePhoto(): Promise<Bytes>;
  /** A quick, silent, screen-sized JPEG of what the camera sees. */
  grabFrame(): Promise<Bytes>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: 'back' | 'front';
  onReady: () => void;
  onError: () => void;
}

export interface WebPageProps {
  /** A page on the loopback server. The view navigates nowhere else and stores nothing. */
  url: string;
  label: string;
  /** The page has loaded and has been sent a `MessagePort`, in a `message` event on its window. */
  onConnect: (post: (message: string) => void) => void;
  /** What the page posts on that port. */
  onMessage: (message: string) => void;
  /** The page did not load, or the system ended its process. */
  onCrash: () => void;
}

export interface DateInputProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`, with no time zone. */
  value: string;
  /** The value as the owner's locale writes it. */
  text: string;
  label: string;
  color: string;
  onChange: (value: string) => void;
}

/** Native views. Each fills the view that it is put in, and none writes to disk. */
export interface Views {
  Picture: ComponentType<PictureProps>;
  Video: ComponentType<VideoProps>;
  Viewfinder: ComponentType<ViewfinderProps>;
  WebPage: ComponentType<WebPageProps>;
  DateInput: ComponentType<DateInputProps>;
}
