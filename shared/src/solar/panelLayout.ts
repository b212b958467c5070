import type { Face, Panel, PanelSpecs, Roof } from '../entities/roofDesign';
import { Refusal } from '../problems';
import { misfitsOf, panelSize, type Misfit } from './panelFit';
import { bestGrid, cellsOf, panelAt, type Grid } from './panelGrid';
import { roofLimits } from './roofLimits';

export const orientations = ['best', 'portrait', 'landscape'] as const;
export type Orientation = (typeof orientations)[number];

/** A roof whose panel model has been chosen. */
export type PanelledRoof = Roof & { panelSpecs: PanelSpecs };

/** A catalogue may give a panel's long side as its width, so portrait is not always the unrotated one. */
function rotationsFor({ widthMm, heightMm }: PanelSpecs, orientation: Orientation): boolean[] {
  const portrait = widthMm > heightMm;
  return { best: [portrait, !portrait], portrait: [portrait], landscape: [!portrait] }[orientation];
}

export const panelsOn = ({ panels }: Roof, face: Face): Panel[] => panels.filter(({ faceId }) => faceId === face.id);

export const panelsBeside = ({ panels }: Roof, face: Face): Panel[] =>
  panels.filter(({ faceId }) => faceId !== face.id);

/** The grid that a tap places on: in line with the face's panels, or the best one while it has none. */
export function gridFor(roof: PanelledRoof, face: Face, orientation: Orientation): Grid {
  const rotations = rotationsFor(roof.panelSpecs, orientation);
  const [commonest] = rotations
    .map((rotation) => panelsOn(roof, face).filter(({ rotated }) => rotated === rotation))
    .sort((a, b) => b.length - a.length);
  return commonest?.[0] ?? bestGrid(face, roof.panelSpecs, rotations);
}

/** Those of the cells that no panel of the roof is in the way of. */
export function vacant(roof: Roof, cells: Panel[]): Panel[] {
  const misfits = misfitsOf({ ...roof, panels: [...roof.panels, ...cells] });
  return cells.filter((cell) => !misfits.has(cell));
}

/** The roof's panels, with those of one face replaced by as many as fit on it. */
export function fillFace(roof: PanelledRoof, face: Face, orientation: Orientation = 'best'): Panel[] {
  const { panelSpecs } = roof;
  const panels = panelsBeside(roof, face);
  const cells = cellsOf(face, panelSpecs, bestGrid(face, panelSpecs, rotationsFor(panelSpecs, orientation)));
  if (panels.length + cells.length > roofLimits.panels) throw new Refusal('too_many_panels');
  return [...panels, ...vacant({ ...roof, panels }, cells)];
}

/** A panel in a new place. Unless there is a problem, `panels` is the roof's new list. */
export interface Placement {
  panel: Panel;
  panels: Panel[];
  problem?: Misfit | 'too_many_panels';
}

export function placePanel(roof: Roof, panel: Panel): Placement {
  const panels = [...roof.panels, panel];
  const problem = panels.length > roofLimits.panels ? 'too_many_panels' : misfitsOf({ ...roof, panels }).get(panel);
  return { panel, panels, problem };
}

const PIVOTS = [
  [0.5, 0.5],
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
] as const;

/** Turns a panel about its centre or, where it would not fit that way, about one of its corners. */
export function rotatePanel(roof: PanelledRoof, panel: Panel): Placement {
  const { width, height } = panelSize(roof.panelSpecs, panel.rotated);
  const rest = { ...roof, panels: roof.panels.filter((other) => other !== panel) };
  const tries = PIVOTS.map(([across, up]) => {
    const corner = { x: panel.x + across * (width - height), y: panel.y + up * (height - width) };
    return placePanel(rest, panelAt(panel.faceId, { ...corner, rotated: !panel.rotated }));
  });
  return tries.find(({ problem }) => !problem) ?? tries[0]!;
}
