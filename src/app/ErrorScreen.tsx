import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { sentenceFor } from '../base/failure';
import { EmptyState, OverlayProvider, Screen } from '../ui';
import type { FallbackProps } from './ErrorBoundary';

export function ErrorScreen({ error, retry }: FallbackProps) {
  return (
    <Screen title="Sorry">
      <EmptyState
        icon={CircleAlert}
        tint="red"
        title="This screen could not be shown"
        message={`${sentenceFor(error)} Nothing was sent anywhere.`}
        action={{ label: 'Try again', onPress: retry }}
      />
    </Screen>
  );
}

/** For an error outside any screen or sheet. The provider that buttons need is unmounted by then. */
export function RootErrorScreen(props: FallbackProps) {
  return (
    <OverlayProvider>
      <ErrorScreen {...props} />
    </OverlayProvider>
  );
}
