/**
 * `backup-v1.ptkb` stands for the backups that users already hold, so it must never be regenerated.
 * If a migration changes how its rows look, update the expected rows in `backup-v1.json`.
 */
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { nodeCipher } from '../../../dev/stand-ins/node/cipher';
import { dumpRecords, restoreFromBytes } from '../../../test/support/backup';
import { unlockedPhone } from '../../../test/support/phone';

test('the frozen version 1 backup restores every record', async () => {
  const { passphrase, records } = JSON.parse(readFileSync('test/fixtures/backup-v1.json', 'utf8'));
  const target = await unlockedPhone();
  target.phone.ports.cipher = nodeCipher;

  await restoreFromBytes(target, readFileSync('test/fixtures/backup-v1.ptkb'), { passphrase });
  expect(await dumpRecords(target.space)).toMatchObject(records);
});
