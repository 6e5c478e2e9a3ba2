import { defineFailures } from '../../base/failure';

export const assistantFailure = defineFailures({
  unreachable: 'The host did not send the file. What has arrived so far is kept.',
  otherFile: 'The host has a different file from the one that this app expects.',
  wrongHash: 'The file did not match its checksum, so it was deleted.',
  notGguf: 'That is not a model. Pick a file in the GGUF format.',
  noModel: 'The assistant has no model yet.',
  willNotLoad:
    'The model did not start. Its file may be damaged, or too large for this phone’s memory.',
  generationFailed:
    'The model stopped unexpectedly. Keep the app on screen while it writes, and try again.',
  tooLong: 'That is more than the model can read at once. Try a shorter text.',
  emptyNote: 'This note has no text.',
  noReply: 'The model gave no answer. Try other words.',
});
