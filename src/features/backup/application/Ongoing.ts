import type { Services } from '@/src/infrastructure/vault/Services';
import type { VaultSession } from '@/src/infrastructure/vault/VaultSession';
import { createObservable } from '@/src/shared/observable';
import { ignore } from '@/src/shared/queue';

import type { BackupFlow } from './BackupFlow';
import type { RestoreFlow } from './RestoreFlow';
import { type FlowKind, takeUnfinished } from './unfinishedMark';

interface OngoingState {
  flow: BackupFlow | RestoreFlow | null;
  /** A lock puts the sheet away, so that unlocking always leads to the papers first. */
  shown: boolean;
  /** What the app was doing when it last died. */
  cutShort: FlowKind | null;
}

const NOTHING: OngoingState = { flow: null, shown: false, cutShort: null };

function createOngoing({ device, session }: Services) {
  const state = createObservable(NOTHING);
  const update = (changes: Partial<OngoingState>) => state.set({ ...state.get(), ...changes });
  let vaultId: string | undefined;
  let lookedForMark = false;

  async function replaceWith(next: OngoingState) {
    const { flow } = state.get();
    state.set(next);
    await flow?.end();
  }

  function followSession() {
    const present = session.state.get();
    if (present.status === 'closed') return update({ shown: false });
    if (!lookedForMark) takeUnfinished(device).then((cutShort) => cutShort && update({ cutShort }), ignore);
    lookedForMark = true;
    if (present.status !== 'open') return;
    // What was put away belongs to a vault that has since been erased.
    if (present.vault.id !== vaultId && !state.get().shown) void replaceWith(NOTHING);
    vaultId = present.vault.id;
  }
  session.state.subscribe(followSession);
  followSession();

  return {
    state,
    begin: (flow: BackupFlow | RestoreFlow) => void replaceWith({ ...NOTHING, flow, shown: true }),
    resume: () => update({ shown: true }),
    /** Stops what is running and removes its files. */
    end: () => replaceWith(NOTHING),
  };
}

const bySession = new WeakMap<VaultSession, ReturnType<typeof createOngoing>>();

/** The one backup or restore that is under way. It lives above the lock and needs no navigator. */
export function ongoingOf(services: Services) {
  const ongoing = bySession.get(services.session) ?? createOngoing(services);
  bySession.set(services.session, ongoing);
  return ongoing;
}
