import type { ReactNode } from 'react';
import { sentenceFor } from '../base/failure';
import { Button, Sheet } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';

/** Wraps a sheet's `content`, so that an error in it leaves the screen beneath mounted. */
export const renderSheetWithBoundary = (content: ReactNode, dismiss: () => void) => (
  <ErrorBoundary
    Fallback={({ error }) => (
      <Sheet
        title="This could not be shown"
        message={`${sentenceFor(error)} Nothing was sent anywhere.`}
        buttons={<Button grow label="Close" onPress={dismiss} />}
      />
    )}
  >
    {content}
  </ErrorBoundary>
);
