import type { Face, Roof } from '@sunrafter/shared/entities/roofDesign';
import { compassPointOf } from '@sunrafter/shared/solar/faceEdits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar } from '../../components/Chips';

interface Props {
  roof: Roof;
  selected: Face;
  onSelect(faceId: string): void;
}

/** Picks the face to work on, once there is a choice. */
export function FaceChips({ roof: { faces }, selected, onSelect }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (faces.length < 2) return null;
  const options = faces.map(({ id, azimuthDeg }, index) => ({
    value: id,
    label: `${index + 1} · ${t(`roof.compass.name.${compassPointOf(azimuthDeg)}`)}`,
  }));
  return <ChipBar label={t('roof.faces.label')} options={options} value={selected.id} onChange={onSelect} />;
}
