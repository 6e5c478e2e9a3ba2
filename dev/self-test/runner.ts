import { delay } from 'es-toolkit';
import { createElement, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../../src/device';
import {
  runContractTest,
  type Contract,
  type ContractTest,
  type TestContext,
} from '../../test/contracts/contract';

export interface TestResult {
  title: string;
  error: string | null;
  messages: string[];
}

interface RunnerState {
  resultsByContract: Partial<Record<string, TestResult[]>>;
  runningTitle: string | null;
  view: ReactNode;
  prompt: { instruction: string; respond: (isConfirmed: boolean) => void } | null;
}

export function createRunner(
  device: Device,
  platformContext: Pick<TestContext, 'sendTcpRequest' | 'hasBackButton'>,
) {
  const store = createStore<RunnerState>(() => ({
    resultsByContract: {},
    runningTitle: null,
    view: null,
    prompt: null,
  }));

  async function promptTester(instruction: string) {
    const isConfirmed = await new Promise<boolean>((respond) =>
      store.setState({ prompt: { instruction, respond } }),
    );
    store.setState({ prompt: null });
    if (!isConfirmed) throw new Error(`The tester rejected the step "${instruction}"`);
  }

  async function runTest(title: string, test: ContractTest): Promise<TestResult> {
    const messages: string[] = [];
    const error = await runContractTest(test, device, {
      ...platformContext,
      promptTester,
      advanceTime: delay,
      renderView: (View, props) =>
        store.setState({ view: createElement(View, { ...props, key: title }) }),
      logMessage: (message) => messages.push(message),
    }).then(() => null, String);
    store.setState({ view: null });
    return { title, error, messages };
  }

  async function runContracts(contracts: Contract[]) {
    for (const { name, tests } of contracts) {
      const results: TestResult[] = [];
      for (const [title, test] of Object.entries(tests)) {
        store.setState({ runningTitle: `${name}: ${title}` });
        results.push(await runTest(title, test));
      }
      store.setState(({ resultsByContract }) => ({
        resultsByContract: { ...resultsByContract, [name]: results },
      }));
    }
    store.setState({ runningTitle: null });
  }

  return { store, runContracts };
}
