import type { Face, PanelSpecs } from '@sunrafter/shared/entities/roofDesign';
import { measuredPolygon } from '@sunrafter/shared/solar/faceEdits';
import { fillFace } from '@sunrafter/shared/solar/panelLayout';
import { catalogue, type ItemIds, type System } from './catalogue';
import type { Story } from './stories';

const SETBACK_M = 0.3;

/** Whole decimetres for so many panels, with their gaps and the setback on both sides. */
const lengthFor = (count: number, panelMm: number): number =>
  Math.ceil((count * (panelMm / 1000 + 0.03) + 2 * SETBACK_M) * 10) / 10;

/** A gable roof whose sunny side is just large enough for the job's panels. */
export function roofFor({ position: [lat, lng], panels, age, isBusiness }: Story, { panel }: System, items: ItemIds) {
  const panelSpecs = catalogue[panel].specs as PanelSpecs;
  const rows = panels > 36 && panels % 4 === 0 ? 4 : panels % 3 === 0 ? 3 : 2;
  const tiltDeg = isBusiness ? 20 : 35;
  const size = { widthM: lengthFor(panels / rows, panelSpecs.widthMm), lengthM: lengthFor(rows, panelSpecs.heightMm) };
  const side = (id: string, azimuthDeg: number): Face => {
    const polygon = measuredPolygon({ lat, lng }, { x: 0, y: 0 }, { ...size, tiltDeg, azimuthDeg });
    return { id, polygon, tiltDeg, azimuthDeg, heightM: 5.5, setbackM: SETBACK_M, measured: true };
  };
  const front = side('front', 160 + (age % 9) * 5);
  const roof = { lat, lng, panelSpecs, faces: [front, side('back', (front.azimuthDeg + 180) % 360)], panels: [] };
  return { ...roof, panelItemId: items[panel], panels: fillFace(roof, front).slice(0, panels) };
}
