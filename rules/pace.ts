const INTERVAL_MS = 10_000;

/** Notes that `words` had been spoken by `atMs`. Silent intervals keep the total before them. */
export function markPace(marks: readonly number[], atMs: number, words: number): number[] {
  const current = Math.max(0, Math.ceil(atMs / INTERVAL_MS) - 1);
  const earlier = Array.from({ length: current }, (_, index) => marks[index] ?? marks.at(-1) ?? 0);
  // A recognizer may take words back, and no interval can hold fewer than none.
  return [...earlier.map((total) => Math.min(total, words)), words];
}

/** Words per minute in each interval. A short last interval joins the one before it. */
export function paceThrough(marks: readonly number[], spokenMs: number): number[] {
  const count = Math.round(spokenMs / INTERVAL_MS);
  const total = marks.at(-1) ?? 0;
  return Array.from({ length: count }, (_, index) => {
    const isLast = index === count - 1;
    const endMs = isLast ? spokenMs : (index + 1) * INTERVAL_MS;
    const before = index === 0 ? 0 : (marks[index - 1] ?? total);
    const words = (isLast ? total : (marks[index] ?? total)) - before;
    return (words * 60_000) / (endMs - index * INTERVAL_MS);
  });
}
