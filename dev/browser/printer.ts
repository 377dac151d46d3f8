import type { Printer } from '@/src/infrastructure/device/media';

import { callHost } from './host';
import { profile } from './profile';

export const printer: Printer = {
  needsCssMargins: true,
  async print(html, page) {
    if (profile.get().printingFails) throw new Error('An error occurred while writing the PDF data');
    return callHost('print', html, page);
  },
};
