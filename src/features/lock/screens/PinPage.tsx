import type { ComponentProps } from 'react';
import { Button, Center, Column, Screen, Sheet, Text } from '../../../ui';
import { PinPad, type PinPadProps } from './PinPad';

export interface PinQuestion extends PinPadProps {
  title: string;
  message?: string;
}

/** A whole screen that asks for a PIN. */
export function PinPage({
  title,
  message,
  frame,
  ...pad
}: PinQuestion & { frame: ComponentProps<typeof Screen> }) {
  return (
    <Screen {...frame}>
      <Center gap="xl">
        <Column gap="sm">
          <Text role="heading" variant="heading" centered>
            {title}
          </Text>
          {message ? (
            <Text tone="muted" centered>
              {message}
            </Text>
          ) : null}
        </Column>
        <PinPad key={title} {...pad} />
      </Center>
    </Screen>
  );
}

/** The same question, over a screen of the unlocked app. */
export function PinSheet({
  title,
  message,
  onCancel,
  ...pad
}: PinQuestion & { onCancel: () => void }) {
  return (
    <Sheet
      title={title}
      message={message}
      buttons={
        <Button grow kind="secondary" label="Cancel" disabled={pad.busy} onPress={onCancel} />
      }
    >
      <PinPad key={title} {...pad} />
    </Sheet>
  );
}
