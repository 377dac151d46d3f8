import type { Device } from '@/src/infrastructure/device/Device';
import { createObservable, type Observable } from '@/src/shared/observable';
import { ProblemError, toProblem } from '@/src/shared/problem';
import { createQueue, ignore } from '@/src/shared/queue';

import { removeDecryptedCopies, removeEveryCache } from './caches';
import { removeFilesWithoutRow } from './fileCleanup';
import { openVault } from './openVault';
import { VaultTroubleError, type Vault, type VaultTrouble } from './Vault';
import { removeUnselectedVaults, selectedVaultId, selectVault } from './vaultFolders';

export type SessionState =
  { status: 'closed' } | { status: 'open'; vault: Vault } | { status: 'trouble'; trouble: VaultTrouble };

export interface VaultSession {
  state: Observable<SessionState>;
  /** Reads the key, so call it only after authentication. Never rejects: the outcome is the new state. */
  open(): Promise<SessionState>;
  close(): Promise<void>;
  /** Waits while the app is locked, so that a photo taken meanwhile is stored after the next unlock. */
  vault(): Promise<Vault>;
  /** Removes orphaned files and abandoned vaults. */
  tidy(): Promise<void>;
  /** Builds a new vault beside the present one, and switches to it only if `fill` succeeds before the app locks. */
  replace(fill: (vault: Vault) => Promise<void>): Promise<void>;
  /** Removes the records, files, key and caches, and opens an empty vault. Works on a full disk. */
  erase(): Promise<void>;
}

function troubleOf(error: unknown): VaultTrouble {
  if (error instanceof VaultTroubleError) return error.trouble;
  return toProblem(error).key === 'problems.storageFull' ? 'storageFull' : 'unreadable';
}

export function createVaultSession(device: Device, migrations?: readonly string[]): VaultSession {
  const state = createObservable<SessionState>({ status: 'closed' });
  const enqueue = createQueue();
  const writtenIds = new Set<string>();
  const opened = new Set<Vault>();
  let unlocked = false;
  let locksPending = 0;

  async function release(vaults: Iterable<Vault>) {
    await Promise.all(
      [...vaults].map((vault) =>
        vault
          .close()
          .catch(ignore)
          .finally(() => opened.delete(vault)),
      ),
    );
  }

  async function acquire(id: string) {
    const vault = await openVault(device, id, { writtenIds, migrations });
    opened.add(vault);
    return vault;
  }

  function requireUnlocked() {
    if (!unlocked) throw new ProblemError('problems.locked');
  }

  function publish(next: SessionState) {
    if (unlocked) state.set(next);
  }

  async function openSelected() {
    try {
      requireUnlocked();
      publish({ status: 'open', vault: await acquire(await selectedVaultId(device)) });
    } catch (error) {
      publish({ status: 'trouble', trouble: troubleOf(error) });
    }
  }

  return {
    state,
    open: () =>
      enqueue(async () => {
        unlocked = locksPending === 0;
        if (state.get().status !== 'open') await openSelected();
        return state.get();
      }),
    close() {
      unlocked = false;
      locksPending += 1;
      state.set({ status: 'closed' });
      // Closing at once makes a running restore fail, instead of holding up the queue.
      void release(opened);
      return enqueue(async () => {
        locksPending -= 1;
        await release(opened);
        await removeDecryptedCopies(device).catch(ignore);
      });
    },
    vault: () =>
      new Promise((resolve) => {
        const unsubscribe = state.subscribe(resolveIfOpen);
        function resolveIfOpen() {
          const current = state.get();
          if (current.status !== 'open') return;
          unsubscribe();
          resolve(current.vault);
        }
        resolveIfOpen();
      }),
    tidy: () =>
      enqueue(async () => {
        const current = state.get();
        if (current.status !== 'open') return;
        await removeFilesWithoutRow(current.vault, await current.vault.files.settledIds());
        await removeUnselectedVaults(device);
      }),
    replace: (fill) =>
      enqueue(async () => {
        requireUnlocked();
        const previous = [...opened];
        let vault: Vault | undefined;
        try {
          vault = await acquire(device.cipher.randomId());
          await fill(vault);
          requireUnlocked();
          await selectVault(device, vault.id);
          publish({ status: 'open', vault });
          await release(previous);
        } catch (error) {
          if (vault) await release([vault]);
          throw error;
        } finally {
          await removeUnselectedVaults(device).catch(ignore);
        }
      }),
    erase: () =>
      enqueue(async () => {
        requireUnlocked();
        await removeEveryCache(device);
        await selectVault(device, device.cipher.randomId());
        publish({ status: 'closed' });
        await release(opened);
        await removeUnselectedVaults(device).catch(ignore);
        await openSelected();
      }),
  };
}
