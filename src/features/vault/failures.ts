import { defineFailures } from '../../base/failure';

export const vaultFailure = defineFailures({
  nameMissing: 'Enter a name.',
  nameTaken: 'A folder here already has that name.',
  hiddenInside: 'Only a top-level folder can be hidden.',
  metadataStays:
    'Its metadata could not be removed, so it was not sent. Choose the original instead.',
  cannotShow: 'This file cannot be shown here. It is stored whole, and you can export it.',
});
