import { contactSearch } from '../../../src/features/contacts';
import { hintSearch } from '../../../src/features/hints';
import { noteSearch } from '../../../src/features/notes';
import { reminderSearch } from '../../../src/features/reminders';
import { fileSearch } from '../../../src/features/vault';

/** `src/app/` collects these from the features, but it imports screens, so Node cannot load it. */
export const searchSources = [fileSearch, noteSearch, contactSearch, hintSearch, reminderSearch];
