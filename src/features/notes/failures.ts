import { defineFailures } from '../../base/failure';

export const noteFailure = defineFailures({
  noteChanged: 'The note has changed since it was checked. Check it again.',
});
