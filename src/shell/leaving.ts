import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDialogs } from '../ui';
import { useDevice } from './phone';
import { useAppNavigation } from './routes';

/** Asks before a form with changes is left. Returns a function that leaves unasked, for after a save. */
export function useLeaveGuard(changed: boolean): () => void {
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const saved = useRef(false);

  usePreventRemove(changed, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    void dialogs
      .confirm({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        action: 'Discard',
        cancel: 'Keep editing',
        destructive: true,
      })
      .then((discard) => discard && navigation.dispatch(data.action));
  });

  return () => {
    saved.current = true;
    navigation.goBack();
  };
}

/** While `active`, Android's Back button calls `handle` and does not leave the screen. */
export function useBackButton(active: boolean, handle: () => void): void {
  const { lifecycle } = useDevice();
  const focused = useIsFocused();
  const onBack = useEffectEvent(handle);
  useEffect(() => {
    if (!active || !focused) return;
    return lifecycle.onBack(() => {
      onBack();
      return true;
    });
  }, [lifecycle, active, focused]);
}

/** Leaves a screen whose record is gone or has been hidden, as soon as that screen is on top. */
export function useLeaveWhen(gone: boolean): void {
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (gone && focused) navigation.goBack();
  }, [navigation, gone, focused]);
}
