import type { Face } from '@sunrafter/shared/entities/roofDesign';
import { compassPointOf } from '@sunrafter/shared/solar/faceEdits';
import { panelsBeside, panelsOn } from '@sunrafter/shared/solar/panelLayout';
import { slopeOf } from '@sunrafter/shared/solar/slope';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/Card';
import { useConfirm } from '../../../components/Confirm';
import { IconButton } from '../../../components/Disc';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/Rows';
import { useFormat } from '../../../hooks/useFormat';
import { useMeasures } from '../../../hooks/useMeasures';
import type { StepProps } from '../draft';

export function FaceCard({ draft, face, onChange, onEdit }: StepProps & { face: Face; onEdit(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { m2 } = useMeasures();
  const confirm = useConfirm();
  const name = t('roof.faces.name', { number: draft.faces.indexOf(face) + 1 });

  async function remove(): Promise<void> {
    const count = panelsOn(draft, face).length;
    const isConfirmed = await confirm({
      title: t('common.deletion.title', { name }),
      message: count ? t('roof.faces.takesPanels', { count }) : t('roof.faces.undoable'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    const faces = draft.faces.filter((other) => other !== face);
    if (isConfirmed) onChange({ ...draft, faces, panels: panelsBeside(draft, face) });
  }

  return (
    <CardList>
      <ListRow
        title={`${name} · ${format.measure(slopeOf(face).areaM2, m2, 1)}`}
        subtitle={t('roof.faces.summary', {
          direction: t(`roof.compass.letter.${compassPointOf(face.azimuthDeg)}`),
          azimuth: format.number(face.azimuthDeg, 0),
          tilt: format.number(face.tiltDeg, 1),
        })}
        trailing={
          <Row>
            <IconButton icon={Trash} label={t('roof.faces.delete')} onPress={remove} />
            <IconButton icon={Pencil} label={t('roof.faces.edit')} onPress={onEdit} />
          </Row>
        }
      />
    </CardList>
  );
}
