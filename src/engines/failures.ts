import { defineFailures } from '../base/failure';

export const engineFailure = defineFailures({
  pageCrashed: 'The phone stopped this tool, probably for lack of memory. Try again.',
  noWebAssembly:
    'This tool needs WebAssembly, which Lockdown Mode turns off. To use it, exclude this app under Settings > Privacy & Security > Lockdown Mode > Configure Web Browsing.',
  packUnusable: 'This language pack could not be loaded. Close other apps and try again.',
});
