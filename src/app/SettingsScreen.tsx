import { Screen } from '../ui';
import { Parts } from './Parts';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <Parts name="SettingsSection" />
    </Screen>
  );
}
