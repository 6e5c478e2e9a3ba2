import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { exportToFile, PASSPHRASE } from '../../../../test/support/backup';
import { quietJob, unlockedPhone } from '../../../../test/support/phone';
import { fromUtf8, sourceOf } from '../../../base/bytes';
import migrations from '../../../storage/migrations/bundle.json';
import { saveHint } from '../../hints';
import { deriveBackupKey } from '../file/header';
import { openBackupReader } from '../file/reader';
import { withStagedRecords } from './staging';

let ports, reader;
beforeEach(async () => {
  const source = await unlockedPhone();
  ports = source.phone.ports;
  await saveHint(source.space, { site: 'Bank', username: '', hint: 'first pet' });
  const file = sourceOf(new Uint8Array((await exportToFile(source)).bytes));
  const backupKey = await deriveBackupKey(ports.cipher, file, PASSPHRASE);
  reader = await openBackupReader(ports.cipher, backupKey, file);
});

test('migrations that are newer than a backup are applied to its rows', async () => {
  const newMigration = `alter table hints rename column hint to clue;
    alter table hints add rank integer not null default 7`;

  const [[clue, rank]] = await withStagedRecords(
    ports,
    reader,
    [...migrations, newMigration],
    quietJob(),
    ({ backupDb }) => backupDb.values(sql`select clue, rank from hints`),
  );
  expect([fromUtf8(clue), rank]).toEqual(['first pet', 7]);
});

test('a backup with a newer schema version is rejected', async () => {
  await expect(
    withStagedRecords(ports, reader, migrations.slice(0, -1), quietJob(), async () => {}),
  ).rejects.toMatchObject({ code: 'newerBackup' });
});
