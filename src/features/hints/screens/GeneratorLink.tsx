import Dices from 'lucide-react-native/icons/dices';
import { useAppNavigation } from '../../../shell/routes';
import { Button } from '../../../ui';

export function GeneratorLink() {
  const navigation = useAppNavigation();
  return (
    <Button
      kind="secondary"
      label="Generate a password"
      icon={Dices}
      onPress={() => navigation.navigate('Generator')}
    />
  );
}
