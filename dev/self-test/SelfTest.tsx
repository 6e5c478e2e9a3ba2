import { useState } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Device } from '../../src/device';
import { Button, Column, OverlayProvider, Screen, Text } from '../../src/ui';
import type { Contract, TestContext } from '../../test/contracts/contract';
import { createRunner, type TestResult } from './runner';

interface SelfTestProps {
  device: Device;
  contracts: Contract[];
  sendTcpRequest: TestContext['sendTcpRequest'];
}

function ResultRow({ title, error, messages }: TestResult) {
  const details = error === null ? messages : [error, ...messages];
  return (
    <Column>
      <Text tone={error === null ? 'success' : 'danger'}>
        {error === null ? 'Pass' : 'Fail'}: {title}
      </Text>
      {details.length > 0 && (
        <Text variant="small" tone="muted" selectable>
          {details.join('\n')}
        </Text>
      )}
    </Column>
  );
}

function SelfTestScreen({ device, contracts, sendTcpRequest }: SelfTestProps) {
  const [{ store, runContracts }] = useState(() =>
    createRunner(device, { sendTcpRequest, hasBackButton: Platform.OS === 'android' }),
  );
  const { resultsByContract, runningTitle, view, prompt } = useStore(store);

  if (runningTitle) {
    const footer = prompt && (
      <>
        <Text variant="strong">{prompt.instruction}</Text>
        <Button label="Continue" onPress={() => prompt.respond(true)} />
        <Button kind="plain" label="Mark as failed" onPress={() => prompt.respond(false)} />
      </>
    );
    return (
      <Screen title="Self-test" top={<Text>{runningTitle}</Text>} footer={footer} scroll={false}>
        {view}
      </Screen>
    );
  }

  const results = contracts.flatMap(({ name }) => resultsByContract[name] ?? []);
  const failureCount = results.filter(({ error }) => error !== null).length;
  const summary = `${results.length - failureCount} passed, ${failureCount} failed`;
  return (
    <Screen
      title="Self-test"
      top={<Text variant="strong">{summary}</Text>}
      footer={<Button label="Run all" onPress={() => void runContracts(contracts)} />}
    >
      {contracts.map((contract) => (
        <Column key={contract.name} gap="sm">
          <Button
            kind="secondary"
            label={contract.name}
            onPress={() => void runContracts([contract])}
          />
          {resultsByContract[contract.name]?.map((result) => (
            <ResultRow key={result.title} {...result} />
          ))}
        </Column>
      ))}
    </Screen>
  );
}

export function SelfTest(props: SelfTestProps) {
  return (
    <SafeAreaProvider>
      <OverlayProvider>
        <SelfTestScreen {...props} />
      </OverlayProvider>
    </SafeAreaProvider>
  );
}
