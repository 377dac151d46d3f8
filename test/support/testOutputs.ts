import path from 'node:path';

import type { PhoneStorage } from '@/dev/node/phoneStorage';
import type { PhoneStore } from '@/dev/system/phoneState';
import type { Device } from '@/src/infrastructure/device/Device';
import type { PageSetup } from '@/src/infrastructure/device/media';

type Outputs = Pick<Device, 'printer' | 'shareSheet' | 'links' | 'display' | 'haptics'>;

/** Records what the app hands to the rest of the phone. */
export function createTestOutputs(storage: PhoneStorage, store: PhoneStore) {
  const printed: { html: string; page: PageSetup }[] = [];
  const shared: { uri: string; name: string; mimeType: string; title: string; bytes: Uint8Array }[] = [];
  const openedLinks: string[] = [];
  const wakeLocks = new Set<symbol>();

  const services: Outputs = {
    printer: {
      needsCssMargins: true,
      async print(html, page) {
        if (store.get().printingFails) throw new Error('An error occurred while writing the PDF data');
        printed.push({ html, page });
        // The file holds the HTML, so that a PDF left behind is found by its text.
        return storage.leaveInCache('Print', 'pdf', Buffer.from(`%PDF-1.4\n${html}\n%%EOF`));
      },
    },
    shareSheet: {
      async share(uri, options) {
        const name = decodeURIComponent(path.posix.basename(uri));
        shared.push({ uri, name, ...options, bytes: await storage.files.read(uri) });
      },
    },
    links: {
      reachesSecuritySettings: true,
      openSecuritySettings: async () => void openedLinks.push('securitySettings'),
      openAppSettings: async () => void openedLinks.push('appSettings'),
      openDialler: async (phoneNumber) => void openedLinks.push(`tel:${phoneNumber}`),
    },
    display: {
      hasNativeAnimations: false,
      pinning: 'appPinning',
      keepAwake() {
        const lock = Symbol();
        wakeLocks.add(lock);
        return () => void wakeLocks.delete(lock);
      },
      hideFromSwitcher: async () => {},
    },
    haptics: { play: () => {} },
  };

  const controls = {
    printed: () => [...printed],
    shared: () => [...shared],
    openedLinks: () => [...openedLinks],
    isKeptAwake: () => wakeLocks.size > 0,
  };
  return { services, controls };
}
