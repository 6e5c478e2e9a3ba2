/** Small secrets under the phone's hardware-backed key. Names match `[\w.-]+`. */
export interface KeyStore {
  /** Null when the item is absent, and also when the system has lost the key that protects it. */
  get(name: string): Promise<string | null>;
  /** May resolve although nothing reached the disk, so check free space first. */
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}
