const LOCK_AFTER_MS = 60_000;

/** A clock that was set back could hide any absence, so that locks too. */
export function awayTooLong(leftAt: Date, backAt: Date): boolean {
  const away = backAt.getTime() - leftAt.getTime();
  return away < 0 || away >= LOCK_AFTER_MS;
}
