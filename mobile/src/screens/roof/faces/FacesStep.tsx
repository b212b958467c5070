import type { Face } from '@sunrafter/shared/entities/roofDesign';
import { likelyAzimuthDeg, polygonAt } from '@sunrafter/shared/solar/faceEdits';
import type { Point } from '@sunrafter/shared/solar/polygon';
import { roofLimits } from '@sunrafter/shared/solar/roofLimits';
import { faceProblem } from '@sunrafter/shared/solar/roofRules';
import { footprintOf } from '@sunrafter/shared/solar/slope';
import Check from 'lucide-react-native/icons/check';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/Button';
import { useServices } from '../../../hooks/useServices';
import { faceUnder, nearest } from '../canvas/hitTests';
import { RoofLayers } from '../canvas/layers';
import { RoofCanvas } from '../canvas/RoofCanvas';
import type { Drag } from '../canvas/useCanvasGestures';
import type { Draft, StepProps } from '../draft';
import { FaceChips } from '../FaceChips';
import { useRefusal } from '../useRefusal';
import { Workbench } from '../Workbench';
import { FaceCard } from './FaceCard';
import { dragFrom, magnetFor } from './faceDrag';
import { FaceSheet } from './FaceSheet';
import { FaceMark, OutlineMarks } from './marks';

const COMMON_ROOF = { tiltDeg: 35, heightM: 3, setbackM: 0.3 };

export function FacesStep({ draft, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { newId } = useServices();
  const refusal = useRefusal(draft);
  const [selectedId, setSelectedId] = useState<string>();
  const [wantsTrace, setWantsTrace] = useState(false);
  const [edited, setEdited] = useState<Face>();
  const [dragged, setDragged] = useState<Draft>();

  const { trace, faces } = draft;
  const isTracing = wantsTrace || trace.length > 0;
  const selectedIn = (roof: Draft): Face | undefined =>
    isTracing ? undefined : (roof.faces.find(({ id }) => id === selectedId) ?? roof.faces[0]);
  const face = selectedIn(draft);

  /** The faces of one roof mostly share their tilt, height and setback. */
  const newFace = (shape: Pick<Face, 'polygon' | 'azimuthDeg' | 'measured'>): Face => ({
    ...(faces.at(-1) ?? COMMON_ROOF),
    ...shape,
    id: newId(),
  });

  function addFace(by: 'trace' | 'tape'): void {
    if (faces.length >= roofLimits.faces) return refusal.set({ problem: 'too_many_faces' });
    refusal.set();
    if (by === 'trace') setWantsTrace(true);
    else setEdited(newFace({ polygon: [], azimuthDeg: draft.lat < 0 ? 0 : 180, measured: true }));
  }

  function finishTrace(): void {
    const traced = newFace({ polygon: polygonAt(draft, trace), azimuthDeg: 0, measured: false });
    const problem = faceProblem(draft, { ...traced, tiltDeg: 0 });
    if (problem) refusal.set({ problem });
    else setEdited({ ...traced, azimuthDeg: likelyAzimuthDeg(draft, trace) });
  }

  function cancelTrace(): void {
    setWantsTrace(false);
    refusal.set();
    if (trace.length) onChange({ ...draft, trace: [] });
  }

  function tap(point: Point, reachM: number): void {
    refusal.set();
    if (!isTracing) return setSelectedId(faceUnder(draft, point)?.id ?? selectedId);
    const touched = nearest(trace, point, reachM * 0.7);
    if (touched && touched === trace[0]) finishTrace();
    else if (trace.length >= roofLimits.corners) refusal.set({ problem: 'face_too_many_points' });
    else if (!touched) onChange({ ...draft, trace: [...trace, magnetFor(draft, point, reachM) ?? point] });
  }

  function grab(point: Point, reachM: number): Drag | undefined {
    const draggedBy = face && dragFrom(draft, face, point, reachM);
    if (!draggedBy) return undefined;
    return {
      move: (by) => setDragged(draggedBy(by)),
      end(by) {
        setDragged(undefined);
        if (!by) return;
        const result = draggedBy(by);
        const problem = faceProblem(result, selectedIn(result)!);
        if (problem) refusal.set({ problem });
        else onChange(result);
      },
    };
  }

  function applyFace(next: Draft): void {
    onChange({ ...next, trace: [] });
    setSelectedId(edited?.id);
    setEdited(undefined);
    setWantsTrace(false);
  }

  const shown = dragged ?? draft;
  const shownFace = selectedIn(shown);
  const tool = isTracing ? (trace.length < 3 ? 'trace' : 'close') : face ? 'adjust' : 'start';
  const canvas = (
    <RoofCanvas draft={draft} hint={t(`roof.faces.hint.${tool}`)} refusal={refusal.text} onTap={tap} onGrab={grab}>
      {(view) => (
        <>
          <RoofLayers view={view} roof={shown} selected={shownFace} opacity={0.7} />
          {shown.faces.map((each) => (
            <FaceMark key={each.id} view={view} roof={shown} face={each} />
          ))}
          {shownFace && <OutlineMarks view={view} face={shownFace} corners={footprintOf(shown, shownFace).corners} />}
          {trace.length > 0 && <OutlineMarks view={view} corners={trace} />}
        </>
      )}
    </RoofCanvas>
  );

  return (
    <>
      <Workbench stage={canvas}>
        {face && <FaceChips roof={draft} selected={face} onSelect={setSelectedId} />}
        {face && <FaceCard draft={draft} face={face} onChange={onChange} onEdit={() => setEdited(face)} />}
        {isTracing ? (
          <ButtonRow>
            <Button variant="secondary" label={t('common.cancel')} onPress={cancelTrace} />
            <Button icon={Check} label={t('roof.faces.finish')} onPress={finishTrace} />
          </ButtonRow>
        ) : (
          <ButtonRow>
            <Button variant="secondary" icon={PenTool} label={t('roof.faces.trace')} onPress={() => addFace('trace')} />
            <Button variant="secondary" icon={Ruler} label={t('roof.faces.measure')} onPress={() => addFace('tape')} />
          </ButtonRow>
        )}
      </Workbench>
      {edited && <FaceSheet draft={draft} face={edited} onChange={applyFace} onClose={() => setEdited(undefined)} />}
    </>
  );
}
