const GRACE_MILLISECONDS = 60_000;

/** A clock that was set back could hide any absence, so it locks too. */
export function locksAfterAbsence(leftAt: number, returnedAt: number): boolean {
  const absence = returnedAt - leftAt;
  return absence < 0 || absence >= GRACE_MILLISECONDS;
}
