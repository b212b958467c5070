import type { Face, Panel } from '@sunrafter/shared/entities/roofDesign';
import { Refusal } from '@sunrafter/shared/problems';
import { misfitsOf } from '@sunrafter/shared/solar/panelFit';
import { cellAround, cellsOf } from '@sunrafter/shared/solar/panelGrid';
import { fillFace, gridFor, panelsOn, placePanel, rotatePanel, vacant } from '@sunrafter/shared/solar/panelLayout';
import type { Orientation, Placement } from '@sunrafter/shared/solar/panelLayout';
import { distanceToEdge, edgesOf, type Point } from '@sunrafter/shared/solar/polygon';
import { panelShapes, type Shapes } from '@sunrafter/shared/solar/roofPlan';
import { footprintOf } from '@sunrafter/shared/solar/slope';
import { useMemo, useState } from 'react';
import { faceUnder, panelUnder } from '../canvas/hitTests';
import type { Draft, StepProps } from '../draft';
import { useRefusal } from '../useRefusal';

interface PanelTools {
  face: Face;
  selectFace(faceId: string): void;
  selected?: Panel;
  /** The places on the face's grid where one more panel fits. */
  freeCells: Shapes;
  refusal: ReturnType<typeof useRefusal>;
  tap(point: Point, reachM: number): void;
  /** Fills the face of this draft, which may have a panel model that was only just picked. */
  fill(from: Draft): void;
  rotate(panel: Panel): void;
  remove(panels: Iterable<Panel>): void;
}

/** What can be done to the panels of a draft that has a face. */
export function usePanelTools({ draft, onChange }: StepProps, orientation: Orientation): PanelTools {
  const refusal = useRefusal(draft);
  const [faceId, setFaceId] = useState(() => [...misfitsOf(draft).keys()][0]?.faceId);
  const [tapped, setTapped] = useState<Panel>();
  const face = draft.faces.find(({ id }) => id === faceId) ?? draft.faces[0]!;
  const selected = draft.panels.find((panel) => panel === tapped);

  const layout = useMemo(() => {
    const { panelSpecs } = draft;
    if (!panelSpecs) return undefined;
    const roof = { ...draft, panelSpecs };
    const grid = gridFor(roof, face, orientation);
    return { roof, grid, freeCells: panelShapes(roof, vacant(roof, cellsOf(face, panelSpecs, grid))) };
  }, [draft, face, orientation]);

  function select(onFaceId: string, panel?: Panel): void {
    refusal.set();
    setFaceId(onFaceId);
    setTapped(panel);
  }

  function apply({ panel, panels, problem }: Placement): boolean {
    if (problem) refusal.set({ problem, panel });
    else onChange({ ...draft, panels });
    return !problem;
  }

  function tap(point: Point, reachM: number): void {
    const panel = panelUnder(draft, point);
    if (panel) return select(panel.faceId, panel === selected ? undefined : panel);

    const { corners, toSlope } = footprintOf(draft, face);
    const isAtEdge = edgesOf(corners).some((edge) => distanceToEdge(edge, point) < reachM);
    const target = faceUnder(draft, point) ?? (isAtEdge ? face : undefined);
    select((target ?? face).id);
    if (layout && target === face)
      apply(placePanel(draft, cellAround(face, layout.roof.panelSpecs, layout.grid, toSlope(point))));
  }

  function fill(from: Draft): void {
    const { panelSpecs } = from;
    try {
      if (!panelSpecs) throw new Refusal('panel_model_missing');
      const filled = { ...from, panels: fillFace({ ...from, panelSpecs }, face, orientation) };
      if (!panelsOn(filled, face).length) throw new Refusal('no_room_for_panels');
      onChange(filled);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (from !== draft) onChange(from);
      refusal.set({ problem: error.code }, from);
    }
  }

  return {
    face,
    selectFace: select,
    selected,
    freeCells: layout?.freeCells ?? [],
    refusal,
    tap,
    fill,
    rotate(panel) {
      const placement = layout && rotatePanel(layout.roof, panel);
      if (placement && apply(placement)) setTapped(placement.panel);
    },
    remove(panels) {
      const removed = new Set(panels);
      onChange({ ...draft, panels: draft.panels.filter((panel) => !removed.has(panel)) });
    },
  };
}
