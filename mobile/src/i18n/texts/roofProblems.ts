import { roofLimits as most } from '@sunrafter/shared/solar/roofLimits';
import type { RoofProblem } from '@sunrafter/shared/solar/roofProblems';

export const germanRoofProblems: Record<RoofProblem, string> = {
  face_too_few_points: 'Eine Dachfläche braucht mindestens drei Ecken.',
  face_too_many_points: `Eine Dachfläche darf höchstens ${most.corners} Ecken haben.`,
  face_no_area: 'Dieser Umriss schließt keine Fläche ein.',
  face_crosses_itself: 'Der Umriss einer Dachfläche darf sich nicht selbst kreuzen.',
  face_too_large: `Eine Dachfläche darf höchstens ${most.spanM} m breit und lang sein.`,
  face_too_far: `Eine Dachfläche darf höchstens ${most.reachKm} km vom Standort entfernt sein.`,
  too_many_faces: `Eine Dachplanung darf höchstens ${most.faces} Flächen haben.`,
  too_many_panels: `Eine Dachplanung darf höchstens ${most.panels} Module haben.`,
  panel_model_missing: 'Wählen Sie zuerst einen Modultyp.',
  panel_specs_missing: 'Dieses Modul braucht im Katalog Breite, Höhe und Nennleistung.',
  panel_too_small: `Ein Modul muss je Seite mindestens ${most.shortestPanelSideMm} mm messen. Prüfen Sie den Katalog.`,
  panel_crosses_setback: 'Ein Modul darf nicht in den Randabstand ragen.',
  no_room_for_panels: 'Mit diesem Randabstand passt kein Modul auf die Fläche.',
  panels_overlap: 'Module dürfen sich nicht überlappen.',
};
