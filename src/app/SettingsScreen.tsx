import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import { useAppNavigation } from '../shell/routes';
import { ListRow, Screen, Section } from '../ui';
import { Parts } from './Parts';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen title="Settings">
      <Parts name="SettingsSection" />
      <Section title="More">
        <ListRow icon={Trash} title="Trash" onPress={() => navigation.navigate('Trash')} />
        <ListRow
          icon={Scale}
          title="Licence and source"
          onPress={() => navigation.navigate('About')}
        />
      </Section>
    </Screen>
  );
}
