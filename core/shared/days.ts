export const DAY_MS = 86_400_000;

/** YYYY-MM-DD in UTC. */
export const dayOf = (time: number) => new Date(time).toISOString().slice(0, 10);

/** Both are YYYY-MM-DD. */
export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;
