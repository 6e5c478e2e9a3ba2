import { Banner } from '../ui';
import { usePermission } from './permission';
import { useDevice } from './phone';

/** Says what keeps alarms from ringing on time. `needed` is whether there is anything to ring. */
export function AlarmPermissions({ needed }: { needed: boolean }) {
  const { permissions } = useDevice();
  const { status, request } = usePermission('notifications');
  const exact = usePermission('exactAlarms').status;
  return (
    <>
      {(status === 'denied' || (status === 'undecided' && needed)) && (
        <Banner
          kind="danger"
          title="Notifications are off"
          message="Reminders cannot ring until you allow notifications."
          action={{ label: 'Allow notifications', onPress: request }}
        />
      )}
      {exact && exact !== 'granted' && (
        <Banner
          kind="warning"
          title="Exact alarms are off"
          message="Reminders still ring, but the phone may hold them back for up to an hour."
          action={{
            label: 'Allow exact alarms',
            onPress: () => permissions.openSettings('exactAlarms'),
          }}
        />
      )}
    </>
  );
}

/** Asks for notifications at the moment that they are first needed, and never again. */
export function useAskToNotify(): () => Promise<void> {
  const { permissions } = useDevice();
  return async () => {
    if ((await permissions.status('notifications')) === 'undecided')
      await permissions.request('notifications');
  };
}
