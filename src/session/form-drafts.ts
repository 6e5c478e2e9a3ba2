/** Unsaved form input, stored sealed at a lock so that the user can resume it after unlock. */
import * as v from 'valibot';
import { preference } from '../storage/preferences';
import type { Space } from '../storage/space';

const FormDraftSchema = v.object({
  routeName: v.string(),
  routeParams: v.optional(v.unknown()),
  values: v.unknown(),
});

export type FormDraft = v.InferOutput<typeof FormDraftSchema>;

/** Newest first. */
const storedDrafts = preference('local.formDrafts', v.array(FormDraftSchema), []);

export const countFormDrafts = async ({ db }: Space): Promise<number> =>
  (await storedDrafts.get(db)).length;

export const pushFormDraft = (space: Space, draft: FormDraft): Promise<void> =>
  space.write(async (tx) => storedDrafts.set(tx, [draft, ...(await storedDrafts.get(tx))]));

/** Removes the newest draft and resolves to it. */
export const popFormDraft = (space: Space): Promise<FormDraft | undefined> =>
  space.write(async (tx) => {
    const [newestDraft, ...olderDrafts] = await storedDrafts.get(tx);
    await storedDrafts.set(tx, olderDrafts);
    return newestDraft;
  });
