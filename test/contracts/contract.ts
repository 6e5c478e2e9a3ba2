/**
 * The form of a port's contract. Each `*.contract.ts` file in this folder default-exports one, and
 * three runners find it by that name: vitest, a browser test, and the self-test on a real phone.
 * So a contract imports no runner, and nothing that only Node or only a browser has.
 */
import type { ComponentType } from 'react';
import type { PreviewPhone } from '../../dev/stand-ins/browser/device';
import type { Device } from '../../src/device';

/** What a check can ask of whoever runs it. */
export interface Bench {
  /** Runs once the check has ended, last first, whether it passed or not. */
  afterwards(cleanUp: () => unknown): void;
  /** Lets time pass. A phone waits, and a stand-in's clock jumps. */
  pass(milliseconds: number): Promise<void>;
  /** A phone shows the instruction until its owner taps Continue. A stand-in runs `act` instead. */
  ask(instruction: string, act?: (phone: PreviewPhone) => unknown): Promise<void>;
  /** Puts a view on the screen until the check ends. */
  show<Props extends object>(View: ComponentType<Props>, props: Props): void;
  /** A figure that the self-test shows beside the result. It never decides the result. */
  note(text: string): void;
}

export type Check<Ports = Device> = (ports: Ports, bench: Bench) => unknown;

export interface Contract {
  name: string;
  ports: (keyof Device)[];
  checks: Record<string, Check>;
}

/** `ports` are all that the checks use. vitest runs a contract if Node has a stand-in for each. */
export const defineContract = <Port extends keyof Device>(
  name: string,
  ports: Port[],
  checks: Record<string, Check<Pick<Device, Port>>>,
): Contract => ({ name, ports, checks });

export async function runCheck(
  check: Check,
  device: Device,
  bench: Omit<Bench, 'afterwards'>,
): Promise<void> {
  const cleanUps: (() => unknown)[] = [];
  try {
    await check(device, { ...bench, afterwards: (cleanUp) => void cleanUps.unshift(cleanUp) });
  } finally {
    for (const cleanUp of cleanUps) await cleanUp();
  }
}
