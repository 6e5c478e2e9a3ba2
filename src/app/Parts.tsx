import { sentenceFor } from '../base/failure';
import { Banner } from '../ui';
import { ErrorBoundary, type FallbackProps } from './ErrorBoundary';
import { partsOf } from './features';

function PartFailed({ error, retry }: FallbackProps) {
  return (
    <Banner
      kind="danger"
      message={sentenceFor(error)}
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}

/** One kind of component from every feature. One that throws leaves the others working. */
export function Parts({
  name,
}: {
  name: 'HomeAction' | 'HomeBanner' | 'HomeCard' | 'SettingsSection' | 'Resident';
}) {
  const canShowError = name !== 'HomeAction' && name !== 'Resident';
  return partsOf(name).map((Part, index) => (
    <ErrorBoundary key={index} Fallback={canShowError ? PartFailed : undefined}>
      <Part />
    </ErrorBoundary>
  ));
}
