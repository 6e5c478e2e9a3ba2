export type Unsubscribe = () => void;

/** `inactive` is on screen but covered by the system, as in the app switcher. */
export type AppState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  state(): AppState;
  onChange(listener: (state: AppState) => void): Unsubscribe;
  /** Android's Back button. The newest listener is asked first, and returns true to keep the press. */
  onBack(listener: () => boolean): Unsubscribe;
}

export type Permission = 'camera' | 'microphone' | 'notifications' | 'exactAlarms';
/** `denied` means that only the system's settings can grant it now. */
export type PermissionStatus = 'granted' | 'denied' | 'undecided';

export interface Permissions {
  status(permission: Permission): Promise<PermissionStatus>;
  request(permission: Permission): Promise<PermissionStatus>;
  openSettings(permission: Permission): Promise<void>;
}

export type Connection = 'wifi' | 'cellular' | 'none';

/** What the phone knows about its network without sending anything. */
export interface Network {
  connection(): Promise<Connection>;
  /** Also fires when nothing that this port reports has changed. */
  onChange(listener: () => void): Unsubscribe;
  /** The Wi-Fi interface's own IPv4 address, never a VPN's; null without Wi-Fi. */
  wifiAddress(): Promise<string | null>;
}

export interface Display {
  keepAwake(on: boolean): Promise<void>;
  /** Blocks screenshots, screen recording and the app switcher's preview. */
  blockCapture(on: boolean): Promise<void>;
}

export interface Launcher {
  /** False on iOS, which lets an app change its icon but not its label. */
  canChangeLabel: boolean;
  /** Does nothing if the launcher already shows that face. */
  setDisguised(disguised: boolean): Promise<void>;
}

export interface Clipboard {
  /**
   * Copies text, marked sensitive and kept off other devices. If the app is not in the foreground
   * after `lifetime` milliseconds, the clipboard is cleared without its help.
   */
  write(text: string, lifetime: number): Promise<void>;
  /** Whether the clipboard still holds this text, which the app wrote last. Foreground only. */
  holds(text: string): Promise<boolean>;
  clear(): Promise<void>;
}

export interface Locale {
  /** A BCP 47 tag, such as `en-GB`. */
  tag: string;
  decimalSeparator: string;
  currency: string | null;
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekday: number;
  uses24Hours: boolean;
  usesMetric: boolean;
}

export interface Links {
  /** Hands a `tel:`, `mailto:` or web address to another app. False when none takes it. */
  open(url: string): Promise<boolean>;
}
