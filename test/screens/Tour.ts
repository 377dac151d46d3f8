import type { Locator, Page } from '@playwright/test';

import type { Translate } from '@/src/infrastructure/localization/keys';

import type { BrowserPhone } from '../support/browserPhone';

export interface TourGuide {
  page: Page;
  /** Not yet opened. */
  phone: BrowserPhone;
  /** A tour runs in several languages, so it finds controls by their string keys. */
  t: Translate;
  /** The visible button whose name starts with this text. */
  button(name: string): Locator;
  /** Checks and pictures what is on screen now. `state` tells several looks of one route apart. */
  see(route: string, state?: string): Promise<void>;
}

/** Every export of a file in `visits/` is one. */
export type Tour = (guide: TourGuide) => Promise<void>;
