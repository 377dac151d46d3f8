import type { Device } from '@/src/infrastructure/device/Device';
import { selectedVaultId, vaultFolder } from '@/src/infrastructure/vault/vaultFolders';
import { ignore } from '@/src/shared/queue';

const FLOW_KINDS = ['backup', 'restore'] as const;

export type FlowKind = (typeof FLOW_KINDS)[number];

// An empty folder tells the next launch that the app died midway. It lies in the present vault's folder,
// so that the step that completes a restore also takes its mark away.
const markFolder = async (device: Device) => `${vaultFolder(device, await selectedVaultId(device))}/unfinished`;

export const markUnfinished = (device: Device, kind: FlowKind): Promise<void> =>
  markFolder(device)
    .then((folder) => device.files.makeFolder(`${folder}/${kind}`))
    .catch(ignore);

export const clearUnfinished = (device: Device): Promise<void> =>
  markFolder(device).then(device.files.remove).catch(ignore);

/** Gives the kind of flow that a killed run left unfinished, once. */
export async function takeUnfinished(device: Device): Promise<FlowKind | null> {
  const [mark] = await device.files.list(await markFolder(device));
  if (mark) await clearUnfinished(device);
  return FLOW_KINDS.find((kind) => kind === mark?.name) ?? null;
}
