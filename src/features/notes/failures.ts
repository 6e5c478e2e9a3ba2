import { defineFailures } from '../../base/failure';

export const noteFailure = defineFailures({
  noteChanged: 'The note has changed since it was checked. Check it again.',
  invalidLink: 'Enter a web address, an e-mail address or a phone number.',
  noLinkHandler: 'No app on this phone opens that link.',
  binaryFile: 'It holds data that is not text. Keep it in the Vault instead.',
  invalidEncoding:
    'It is not saved as UTF-8, so some letters would be lost. Save it as UTF-8 first.',
  fileTooLarge: 'It is over 5 MB, too large for a note. Keep it in the Vault instead.',
  tooManyLines: 'It has over 50,000 lines, too many for a note. Keep it in the Vault instead.',
  tooManyTokens: 'It has too much formatting for a note. Rename it to .txt to import it as text.',
  nestingTooDeep:
    'Its lists or quotes are nested too deeply. Rename it to .txt to import it as text.',
  microphoneUnavailable: 'The microphone did not start. Another app may be using it.',
  captureInterrupted: 'The microphone stopped. What was recorded until then is saved.',
  appInBackground: 'The recording ended when you left the app. It is saved up to there.',
  maxClipDuration: 'The clip has reached 12 hours, and is saved. Start another to go on.',
  playbackFailed: 'This clip could not be played.',
});
