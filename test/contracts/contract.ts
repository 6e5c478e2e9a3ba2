/**
 * Each `*.contract.ts` file in this directory default-exports the contract of a port. Three runners
 * load them: vitest, a browser test, and the self-test on a phone. A contract therefore imports no
 * test runner and no Node module.
 */
import type { ComponentType } from 'react';
import type { PreviewPhone } from '../../dev/stand-ins/browser/device';
import type { Device } from '../../src/device';

export interface TcpRequest {
  port: number;
  text: string;
  /** Connects over TLS, without verifying the certificate. */
  useTls?: boolean;
  /** The client closes the connection after sending, without waiting for a response. */
  closeAfterSend?: boolean;
}

/** What a runner provides to each test. */
export interface TestContext {
  /** Cleanups run in reverse order after the test, whether it passed or failed. */
  addCleanup(cleanup: () => unknown): void;
  /** Sleeps on a phone, and advances the simulated clock on a stand-in. */
  advanceTime(milliseconds: number): Promise<void>;
  /** Shows `instruction` on a phone until the tester confirms. A stand-in runs `simulate` instead. */
  promptTester(instruction: string, simulate?: (phone: PreviewPhone) => unknown): Promise<void>;
  /** Renders a view until the test ends. */
  renderView<Props extends object>(View: ComponentType<Props>, props: Props): void;
  /** Sends text to a loopback port. Resolves to the response once the connection has closed. */
  sendTcpRequest(request: TcpRequest): Promise<string>;
  hasBackButton: boolean;
  /** Shown beside the result in the self-test. It never affects the result. */
  logMessage(message: string): void;
}

export type ContractTest<Ports = Device> = (ports: Ports, context: TestContext) => unknown;

export interface Contract {
  name: string;
  ports: (keyof Device)[];
  tests: Record<string, ContractTest>;
}

/** `ports` lists every port that `tests` use. vitest runs a contract if Node has all of them. */
export const defineContract = <Port extends keyof Device>(
  name: string,
  ports: Port[],
  tests: Record<string, ContractTest<Pick<Device, Port>>>,
): Contract => ({ name, ports, tests });

export async function runContractTest(
  test: ContractTest,
  device: Device,
  context: Omit<TestContext, 'addCleanup'>,
): Promise<void> {
  const cleanups: (() => unknown)[] = [];
  try {
    await test(device, { ...context, addCleanup: (cleanup) => void cleanups.unshift(cleanup) });
  } finally {
    for (const cleanup of cleanups) await cleanup();
  }
}
