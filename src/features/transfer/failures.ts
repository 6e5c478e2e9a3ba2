import { defineFailures } from '../../base/failure';

/** These messages are shown in the computer's browser. */
export const transferFailure = defineFailures({
  invalidRequest: 'The phone did not understand the request.',
  notOffered: 'The phone no longer offers this file.',
  phoneDiskFull: 'The phone does not have enough free space for this file.',
  unknownUpload: 'The phone no longer has the start of this file.',
  corruptChunk: 'Part of the file was changed on the way, so the phone refused it.',
  missingChunk: 'Part of the file did not reach the phone.',
});
