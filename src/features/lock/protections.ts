import * as v from 'valibot';
import { defineFailures } from '../../base/failure';
import type { Device } from '../../device';
import { installDocument } from '../../storage/install-document';

const Protections = v.object({ disguise: v.boolean(), capture: v.boolean() });

/** The settings that act while the app is locked, and so belong to the phone and not to a space. */
export type Protections = v.InferOutput<typeof Protections>;

export const NO_PROTECTIONS: Protections = { disguise: false, capture: false };

export const protections = installDocument('protections', Protections, NO_PROTECTIONS);

const launcherFailure = defineFailures({
  iconRefused: 'The phone did not change the app’s icon. Nothing was changed.',
});

type LauncherPorts = Pick<Device, 'files' | 'launcher'>;

/** Makes the launcher follow the setting. The setting is stored first: a change of icon can end the app. */
export async function alignLauncher({ files, launcher }: LauncherPorts): Promise<void> {
  await launcher.setDisguised((await protections.read(files)).disguise);
}

export async function changeProtections(
  ports: LauncherPorts,
  change: Partial<Protections>,
): Promise<Protections> {
  const before = await protections.read(ports.files);
  const after = await protections.update(ports.files, (current) => ({ ...current, ...change }));
  if (after.disguise === before.disguise) return after;
  try {
    await alignLauncher(ports);
    return after;
  } catch {
    await protections.update(ports.files, () => before);
    throw launcherFailure('iconRefused');
  }
}
