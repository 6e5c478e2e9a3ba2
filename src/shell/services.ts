import type { SearchSource } from '../storage/search';
import { requiredContext } from '../ui';

/** What one feature's screens do for the others'. `app/` puts them together. */
export interface Services {
  /** Asks for this space's PIN again. `reason` is a sentence. */
  confirmPin: (reason: string) => Promise<boolean>;
  /** Resolves to the ids of the vault files that the owner picks. */
  pickVaultFiles: (options: {
    title: string;
    multiple: boolean;
    photosOnly?: boolean;
  }) => Promise<string[]>;
  /** A null id is the vault's top level. */
  pickVaultFolder: (
    title: string,
  ) => Promise<{ id: string | null; name: string; hidden: boolean } | null>;
  /** Tells what metadata would leave with these vault files, and asks how to send them. */
  askExportMode: (itemIds: string[]) => Promise<'clean' | 'original' | null>;
  /** One for each kind of record that search can find. */
  searchSources: SearchSource[];
}

export const [ServicesContext, useServices] = requiredContext<Services>('A service');
