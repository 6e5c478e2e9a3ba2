import type { ComponentType } from 'react';
import type { Device } from '../device';
import type { Unsubscribe } from '../device/system';
import type { TrashKind } from '../features/trash/screens/TrashScreen';
import type { RouteName, ScreenProps } from '../shell/routes';
import type { SearchSource } from '../storage/search';
import type { Glyph, Tint } from '../ui';

export interface Tile {
  /** The tile's label, and the screen that it opens. */
  route:
    | 'Vault'
    | 'Notes'
    | 'Contacts'
    | 'Reminders'
    | 'Insights'
    | 'Hints'
    | 'Assistant'
    | 'Tools'
    | 'Transfer'
    | 'Settings';
  icon: Glyph;
  tint: Tint;
}

/** What a feature adds to the app. */
export interface Feature {
  screens?: { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };
  tile?: Tile;
  /** A control in Home's header. */
  HomeAction?: ComponentType;
  /** Shown on Home above the tiles: the search box, or a notice that needs an answer. */
  HomeBanner?: ComponentType;
  /** Shown on Home below the tiles. It renders nothing when it has no content. */
  HomeCard?: ComponentType;
  SettingsSection?: ComponentType;
  /** Mounted from unlock to lock, for work that outlasts a screen. */
  Resident?: ComponentType;
  trash?: TrashKind;
  search?: SearchSource;
  /** Runs from launch on, locked or not. */
  start?: (device: Device) => Unsubscribe | undefined;
}
