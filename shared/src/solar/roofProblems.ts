import { roofLimits as most } from './roofLimits';

export const roofProblems = {
  face_too_few_points: [400, 'A roof face needs at least three corners.'],
  face_too_many_points: [400, `A roof face can have at most ${most.corners} corners.`],
  face_no_area: [400, 'This outline encloses no area.'],
  face_crosses_itself: [400, 'The outline of a roof face must not cross itself.'],
  face_too_large: [400, `A roof face can be at most ${most.spanM} m wide and long.`],
  face_too_far: [400, `A roof face must lie within ${most.reachKm} km of the site.`],
  too_many_faces: [400, `A design can have at most ${most.faces} roof faces.`],
  too_many_panels: [400, `A design can have at most ${most.panels} panels.`],
  panel_model_missing: [400, 'Choose a panel model before placing panels.'],
  panel_specs_missing: [400, 'This panel needs a width, a height and a peak power in the catalogue.'],
  panel_too_small: [400, `A panel’s sides must be at least ${most.shortestPanelSideMm} mm. Check the catalogue.`],
  panel_crosses_setback: [400, 'A panel must not cross the setback line.'],
  no_room_for_panels: [400, 'No panel fits on this face within its setback.'],
  panels_overlap: [400, 'Panels must not overlap.'],
} as const;

export type RoofProblem = keyof typeof roofProblems;
