/** The candidate with the most points, and the first of equals. It needs more than none. */
export function best<Candidate>(
  candidates: Iterable<Candidate>,
  pointsOf: (candidate: Candidate) => number,
): Candidate | null {
  let winner: Candidate | null = null;
  let most = 0;
  for (const candidate of candidates) {
    const points = pointsOf(candidate);
    if (points > most) [winner, most] = [candidate, points];
  }
  return winner;
}
