import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps } from 'react';
import { IconButton, TextField } from '../../../ui';

export function PassphraseField(props: ComponentProps<typeof TextField>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      trailing={
        <IconButton
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          icon={isVisible ? EyeOff : Eye}
          tone="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
