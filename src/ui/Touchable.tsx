import { use, useRef, type ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { ActivityContext } from './activity';
import { useAttempt } from './dialogs/context';

/** What a control does. It may be async: the control reports its failure and ignores a second tap. */
export type Action = () => unknown;

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: Action;
  style?: ViewProps['style'];
  children?: ReactNode;
}

/** The base of everything that can be tapped. */
export function Touchable({ onPress, style, ...rest }: TouchableProps) {
  const attempt = useAttempt();
  const noteActivity = use(ActivityContext);
  const pending = useRef(false);

  function press() {
    noteActivity?.();
    if (pending.current) return;
    attempt(() => {
      const result = onPress();
      if (!(result instanceof Promise)) return;
      pending.current = true;
      return result.finally(() => (pending.current = false));
    });
  }

  return (
    <Pressable
      role="button"
      {...rest}
      onPress={press}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.6 },
        rest.disabled === true && { opacity: 0.4 },
      ]}
    />
  );
}
