import type { ComponentProps, ReactNode } from 'react';
import { Center, Column, Screen, Text } from '../../../ui';
import { PinPad } from './PinPad';

interface PinPageProps extends ComponentProps<typeof PinPad> {
  title: string;
  message?: string;
  footer?: ReactNode;
}

/** A whole screen that asks for a PIN. */
export function PinPage({ title, message, footer, ...pad }: PinPageProps) {
  return (
    <Screen footer={footer}>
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
