import type { Locator, Position } from '@/src/infrastructure/device/system';
import { ignore } from '@/src/shared/queue';

const TIMEOUT_MS = 15_000;

export type NoPosition = 'denied' | 'unavailable';

/** One position fix. The clock starts after the permission prompt, however long the driver takes over that. */
export async function locate(locator: Locator): Promise<Position | NoPosition> {
  const permission = await locator.requestPermission().catch(() => null);
  if (!permission) return 'unavailable';
  if (!permission.granted) return 'denied';

  let settle: (outcome: Position | NoPosition) => void = ignore;
  const outcome = new Promise<Position | NoPosition>((resolve) => (settle = resolve));
  const giveUp = () => settle('unavailable');
  const timer = setTimeout(giveUp, TIMEOUT_MS);
  const watching = locator.watch(settle, giveUp).catch(giveUp);
  return outcome.finally(() => {
    clearTimeout(timer);
    void watching.then((stop) => stop?.());
  });
}
