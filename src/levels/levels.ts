export const LEVELS = [
  { number: 1, key: 'novice', minPoints: 0 },
  { number: 2, key: 'enthusiast', minPoints: 100 },
  { number: 3, key: 'connoisseur', minPoints: 300 },
  { number: 4, key: 'seniorCollector', minPoints: 800 },
  { number: 5, key: 'cigarMaster', minPoints: 2000 },
] as const;

export type Level = (typeof LEVELS)[number];

/** For display only. The server computes a user's points. */
export const POINT_SOURCES = [
  { key: 'item', points: 5 },
  { key: 'tasting', points: 10 },
  { key: 'inspection', points: 2 },
] as const;

export interface LevelProgress {
  level: Level;
  nextLevel: Level | undefined;
  /** The share of the way from `level` to `nextLevel`, in 0..1. It is 1 at the highest level. */
  progress: number;
}

export function calculateLevelProgress(points: number): LevelProgress {
  const level = LEVELS.findLast(({ minPoints }) => minPoints <= points) ?? LEVELS[0];
  const nextLevel = LEVELS.find(({ minPoints }) => minPoints > points);
  const progress = nextLevel
    ? (points - level.minPoints) / (nextLevel.minPoints - level.minPoints)
    : 1;
  return { level, nextLevel, progress };
}
