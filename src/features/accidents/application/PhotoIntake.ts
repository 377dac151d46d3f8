import type { PhotoSource } from '@/src/features/images/application/pickImages';
import type { Services } from '@/src/infrastructure/vault/Services';
import { createObservable, type Observable } from '@/src/shared/observable';
import { toProblem, type Problem } from '@/src/shared/problem';
import { createQueue, ignore } from '@/src/shared/queue';

import type { PhotoTarget } from '../data/photoRepository';
import { pickPhotos, storePhoto, type IncomingPhoto } from './addPhotos';

/** Trying again cannot help with these. */
const FINAL_PROBLEMS: Problem['key'][] = [
  'problems.notAnImage',
  'problems.imageTooLarge',
  'problems.notFound',
  'accidents.photos.full',
];

export interface IntakeState {
  /** Both are 0 while nothing is being added. */
  done: number;
  total: number;
  problem: Problem | null;
  /** Photos that could not be stored yet. A scene cannot be photographed again later, so they wait for a retry. */
  held: IncomingPhoto[];
}

export interface PhotoIntake {
  state: Observable<IntakeState>;
  /** Stores each photo as it arrives; one that fails does not stop the rest. Never rejects. */
  pick(target: PhotoTarget, source: PhotoSource): Promise<void>;
  store(photos: IncomingPhoto[]): Promise<void>;
  retry(): Promise<void>;
  /** Gives up the held photos and the message. */
  discard(): Promise<void>;
}

function createPhotoIntake(services: Services, onStored: () => void): PhotoIntake {
  const state = createObservable<IntakeState>({ done: 0, total: 0, problem: null, held: [] });
  const update = (change: Partial<IntakeState>) => state.set({ ...state.get(), ...change });
  const removePlaintext = ({ picked }: IncomingPhoto) => services.device.files.remove(picked.uri).catch(ignore);
  // One decoded photo in memory at a time.
  const enqueue = createQueue();
  let picking = false;

  async function store(photo: IncomingPhoto) {
    const problem = await storePhoto(services, photo).then(() => null, toProblem);
    const { held } = state.get();
    if (problem && !FINAL_PROBLEMS.includes(problem.key)) {
      update({ problem, held: [...held, photo] });
    } else {
      if (!problem) onStored();
      else if (held.length === 0) update({ problem });
      await removePlaintext(photo);
    }
    const { done, total } = state.get();
    update(done + 1 === total ? { done: 0, total: 0 } : { done: done + 1 });
  }

  /** Held photos go first, so that the order of taking is kept. */
  async function storeAll(fresh: IncomingPhoto[]) {
    const photos = [...state.get().held, ...fresh];
    update({ total: state.get().total + photos.length, problem: null, held: [] });
    await Promise.all(photos.map((photo) => enqueue(() => store(photo))));
    if (photos.length > 0) services.device.haptics.play(state.get().problem ? 'warning' : 'success');
  }

  return {
    state,
    async pick(target, source) {
      if (picking) return;
      picking = true;
      await pickPhotos(services, target, source)
        .finally(() => (picking = false))
        .then(storeAll, (error) => update({ problem: toProblem(error) }));
    },
    store: storeAll,
    retry: () => storeAll([]),
    async discard() {
      const { held } = state.get();
      update({ problem: null, held: [] });
      await Promise.all(held.map(removePlaintext));
    },
  };
}

const intakes = new WeakMap<Services, PhotoIntake>();

/** One for the whole app, since photos go on arriving after a lock or after the wizard is closed. */
export function photoIntakeOf(services: Services, onStored: () => void): PhotoIntake {
  const intake = intakes.get(services) ?? createPhotoIntake(services, onStored);
  intakes.set(services, intake);
  return intake;
}
