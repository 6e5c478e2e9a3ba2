import { and, inArray, isNull } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import { requireValid, type FieldErrors } from '../../base/fields';
import type { Db } from '../../storage/database';
import type { Page } from '../../storage/paging';
import { hints } from '../../storage/schema/hints';
import {
  fold,
  idsByTitle,
  reindex,
  search,
  type SearchHit,
  type SearchSource,
} from '../../storage/search';
import type { Space } from '../../storage/space';
import { trashable } from '../../storage/trashable';

export type Hint = typeof hints.$inferSelect;
export type HintDraft = Pick<Hint, 'site' | 'username' | 'hint'>;

export function checkHint({ site, username, hint }: HintDraft): FieldErrors<HintDraft> {
  const errors: FieldErrors<HintDraft> = {};
  if (!site.trim()) errors.site = 'Enter the site or app.';
  if (!hint.trim()) errors.hint = 'Enter a hint.';
  else if (fold(hint).trim() === fold(username).trim())
    errors.hint = 'The hint cannot be the same as the username.';
  return errors;
}

const PASSWORD_LENGTH = 12;
/** Letters without case are in no class, so a Chinese or Thai sentence is not taken for a password. */
const CLASSES = [/\p{Ll}/u, /\p{Lu}/u, /\d/, /[!-/:-@[-`{-~]/];

export function looksLikePassword(hint: string): boolean {
  const text = hint.trim();
  return (
    Array.from(text).length >= PASSWORD_LENGTH &&
    !/\s/.test(text) &&
    CLASSES.filter((characters) => characters.test(text)).length >= 2
  );
}

export const stripUrlPrefix = (site: string): string =>
  site.replace(/^(?:https?:\/\/)?(?:www\.)?/i, '');

const readHints = (db: Db, ids: string[]) =>
  db
    .select()
    .from(hints)
    .where(and(inArray(hints.id, ids), isNull(hints.trashedAt)));

export const hintSearch: SearchSource = {
  kind: 'hint',
  read: async (db, ids) =>
    (await readHints(db, ids)).map(({ id, site, username, hint }) => ({
      id,
      title: site,
      sortKey: stripUrlPrefix(site),
      body: `${username}\n${hint}`,
    })),
};

export const hintTrash = trashable(hints, hints.site, hintSearch);

export const findHint = async ({ db }: Space, id: string): Promise<Hint | null> =>
  (await readHints(db, [id]))[0] ?? null;

/** `hit` is set on search results. */
export type ListedHint = Hint & { hit?: SearchHit };

/** The hints that match `query` in search order or, if `query` is empty, all hints sorted by site. */
export async function listHints({ db }: Space, page: Page, query = ''): Promise<ListedHint[]> {
  const hits = query ? await search(db, query, { ...page, kind: 'hint' }) : undefined;
  const ids = hits?.map((hit) => hit.id) ?? (await idsByTitle(db, 'hint', page));
  const hintsById = keyBy(await readHints(db, ids), (hint) => hint.id);
  return ids.flatMap((id, index) => {
    const hint = hintsById[id];
    return hint ? { ...hint, hit: hits?.[index] } : [];
  });
}

/** Adds a hint, or changes the one with this id. Resolves to its id. */
export async function saveHint(
  space: Space,
  draft: HintDraft,
  id = space.newId(),
): Promise<string> {
  requireValid(checkHint(draft));
  const values = {
    site: draft.site.trim(),
    username: draft.username.trim(),
    hint: draft.hint.trim(),
    updatedAt: space.clock.now(),
  };
  await space.write(async (tx) => {
    await tx
      .insert(hints)
      .values({ id, ...values })
      .onConflictDoUpdate({ target: hints.id, set: values });
    await reindex(tx, hintSearch, [id]);
  });
  return id;
}
