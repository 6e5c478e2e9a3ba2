import * as v from 'valibot';
import { preference } from './preferences';
import { SELF_PROFILE_ID } from './schema/insights';

/** Whose insights are shown. It is declared here because Insights may not import the validator. */
export const activeProfileId = preference('activeProfile', v.string(), SELF_PROFILE_ID);
