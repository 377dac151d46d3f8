import type { PickedImage } from '@/src/infrastructure/device/media';
import { type Services, vaultContext } from '@/src/infrastructure/vault/Services';

import type { Size } from '../domain/sizing';
import type { StoredImage } from '../domain/StoredImage';
import { editsFor, isUntouched, type Tidying, UNTOUCHED } from '../domain/tidying';
import { makePlainCopy } from './plainCopy';
import { sealImage } from './sealImage';

/** What a picture in a form was made from. */
interface Origin {
  untouched: StoredImage;
  tidying: Tidying;
  /** Crops are cut from this, so that they stay sharp. It never gets a row, and so goes with the form. */
  unshrunk?: Size & { id: string };
}

export interface Darkroom {
  seal(picked: PickedImage): Promise<StoredImage>;
  originOf(image: StoredImage): Origin;
  /** Always starts from the untouched picture, so that a crop can be widened again. */
  tidy(image: StoredImage, tidying: Tidying): Promise<StoredImage>;
}

/** Makes one form's pictures, and notes the id of every file that it writes in `unsaved`. */
export function createDarkroom(services: Services, unsaved: Set<string>, printCopy?: boolean): Darkroom {
  const origins = new Map<string, Origin>();
  const originOf = (image: StoredImage): Origin => origins.get(image.id) ?? { untouched: image, tidying: UNTOUCHED };

  function note(image: StoredImage, origin: Origin) {
    unsaved.add(image.id);
    origins.set(image.id, origin);
    return image;
  }

  return {
    originOf,
    async seal(picked) {
      const context = await vaultContext(services);
      const id = context.device.cipher.randomId();
      let unshrunk: Origin['unshrunk'];
      const image = await sealImage(context, picked, {
        printCopy,
        async keepUnshrunk(bytes, size) {
          unsaved.add(id);
          await context.vault.files.write(id, 'full', bytes);
          unshrunk = { id, ...size };
        },
      });
      return note(image, { untouched: image, tidying: UNTOUCHED, unshrunk });
    },
    async tidy(image, tidying) {
      const origin = originOf(image);
      if (isUntouched(tidying)) return origin.untouched;
      const context = await vaultContext(services);
      const source = { ...origin.untouched, ...origin.unshrunk };
      const { uri, remove } = await makePlainCopy(context, source);
      const edits = (decoded: Size) => editsFor(decoded, tidying);
      const tidied = await sealImage(context, { ...source, uri }, { edits, printCopy }).finally(remove);
      return note(tidied, { ...origin, tidying });
    },
  };
}
