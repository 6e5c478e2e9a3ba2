import type { Device } from '../device';

/** The part of a phone that storage needs. */
export type StoragePorts = Pick<Device, 'cipher' | 'clock' | 'files' | 'keyStore' | 'sql'>;
