export const roofProblems = {
  face_too_few_points: [400, 'A roof face needs at least three corners.'],
} as const;
