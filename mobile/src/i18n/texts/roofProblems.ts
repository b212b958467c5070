import type { roofProblems } from '@sunrafter/shared/solar/roofProblems';

export const germanRoofProblems: Record<keyof typeof roofProblems, string> = {
  face_too_few_points: 'Eine Dachfläche braucht mindestens drei Ecken.',
};
