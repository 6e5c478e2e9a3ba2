import * as v from 'valibot';
import { fromUtf8, toUtf8 } from '../base/bytes';
import { createQueue } from '../base/queue';
import type { Files } from '../device/files';
import { readFile, replaceFile } from './disk';
import { INSTALL_FOLDER } from './paths';

/**
 * Declares a small phone-wide JSON file that can be read while the app is locked. It is not
 * encrypted, so it must say nothing about any space or its content.
 */
export function installDocument<Value>(
  name: string,
  schema: v.GenericSchema<unknown, Value>,
  initial: Value,
) {
  const path = `${INSTALL_FOLDER}/${name}.json`;
  const Stored = v.pipe(v.string(), v.parseJson(), schema);
  const inTurn = createQueue();

  async function read(files: Files): Promise<Value> {
    const bytes = await readFile(files, path);
    const parsed = v.safeParse(Stored, bytes && fromUtf8(bytes));
    return parsed.success ? parsed.output : initial;
  }

  return {
    read: (files: Files) => inTurn(() => read(files)),
    /** Unlike `update`, this works on a full disk. */
    clear: (files: Files) => inTurn(() => files.remove(path)),
    update: (files: Files, change: (current: Value) => Value) =>
      inTurn(async () => {
        const value = change(await read(files));
        await replaceFile(files, path, toUtf8(JSON.stringify(value)));
        return value;
      }),
  };
}
