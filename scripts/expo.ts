import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';

interface Options {
  stdio?: StdioOptions;
  env?: Record<string, string>;
  cwd?: string;
}

/** Starts Expo's command line, offline and with its telemetry off. */
export function startExpo(args: string[], { stdio = 'inherit', env, cwd }: Options = {}) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio,
    cwd,
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_WEB_SETUP: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Metro needs `Promise.withResolvers`, which Node 20 lacks.
      NODE_OPTIONS: `--require ${JSON.stringify(require.resolve('@ungap/with-resolvers'))}`,
      ...env,
    },
  });
}

export async function runExpo(...command: Parameters<typeof startExpo>): Promise<void> {
  const [code] = (await once(startExpo(...command), 'exit')) as [number | null];
  if (code !== 0) throw new Error(`expo ${command[0].join(' ')} failed`);
}
