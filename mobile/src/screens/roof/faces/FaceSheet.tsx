import { faceSchema, type Face } from '@sunrafter/shared/entities/roofDesign';
import { alignedAzimuthDeg, freeRidge, measuredPolygon, ridgeOf, withFace } from '@sunrafter/shared/solar/faceEdits';
import { roofLimits } from '@sunrafter/shared/solar/roofLimits';
import { checkFaces } from '@sunrafter/shared/solar/roofRules';
import { slopeOf } from '@sunrafter/shared/solar/slope';
import { flag, positive } from '@sunrafter/shared/validation/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { FormSheet } from '../../../components/form/FormSheet';
import { NumberField } from '../../../components/form/NumberField';
import { SwitchField } from '../../../components/form/SwitchField';
import { useForm } from '../../../components/form/useForm';
import { Row, Stack } from '../../../components/Layout';
import { useMeasures } from '../../../hooks/useMeasures';
import type { Draft, StepProps } from '../draft';
import { Compass } from './Compass';

const schema = faceSchema.pick(['tiltDeg', 'azimuthDeg', 'heightM', 'setbackM']).shape({
  widthM: positive(roofLimits.spanM).required(),
  lengthM: positive(roofLimits.spanM).required(),
  isGable: flag(false),
});

const rounded = (value: number): number => Math.round(value * 1000) / 1000;

/** A traced face keeps its outline on the map. A measured one keeps its lengths, and turns about its ridge. */
function facesFrom(draft: Draft, face: Face, values: InferType<typeof schema>): Face[] {
  const { widthM, lengthM, isGable, ...settings } = values;
  if (!face.measured) return [{ ...face, ...settings }];
  const ridge = face.polygon.length ? ridgeOf(draft, face) : freeRidge(draft, values);
  const sides = isGable ? [values.azimuthDeg, rounded((values.azimuthDeg + 180) % 360)] : [values.azimuthDeg];
  return sides.map((azimuthDeg, side) => ({
    ...face,
    ...settings,
    id: side ? `${face.id}-back` : face.id,
    azimuthDeg,
    polygon: measuredPolygon(draft, ridge, { ...values, azimuthDeg }),
  }));
}

export function FaceSheet({
  draft,
  face,
  onChange,
  onClose,
}: StepProps & { face: Face; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { m } = useMeasures();
  const number = draft.faces.indexOf(face) + 1;
  const { width, height } = slopeOf(face);
  const form = useForm({
    schema,
    initialValues: { ...face, widthM: rounded(width) || null, lengthM: rounded(height) || null, isGable: false },
    onSubmit(values) {
      const next = facesFrom(draft, face, values).reduce(withFace, draft);
      checkFaces(next);
      onChange(next);
    },
  });
  const turn = (roughDeg: number): void =>
    void form.setFieldValue('azimuthDeg', face.measured ? roughDeg : alignedAzimuthDeg(draft, face, roughDeg));

  return (
    <FormSheet
      form={form}
      title={number ? t('roof.faces.name', { number }) : t('roof.faces.new')}
      submitLabel={t(number ? 'roof.faces.apply' : 'roof.faces.add')}
      onClose={onClose}
    >
      {face.measured && (
        <Row align="flex-start" gap="md">
          <NumberField name="widthM" label={t('roof.faces.width')} hint={t('roof.faces.widthHint')} {...m} grow />
          <NumberField name="lengthM" label={t('roof.faces.length')} hint={t('roof.faces.lengthHint')} {...m} grow />
        </Row>
      )}
      <Row gap="md">
        <Compass azimuthDeg={form.values.azimuthDeg} onPick={turn} />
        <Stack grow>
          <NumberField name="azimuthDeg" label={t('roof.faces.azimuth')} hint={t('roof.faces.azimuthHint')} unit="°" />
          <NumberField name="tiltDeg" label={t('roof.faces.tilt')} unit="°" />
        </Stack>
      </Row>
      <Row align="flex-start" gap="md">
        <NumberField name="heightM" label={t('roof.faces.height')} {...m} grow />
        <NumberField name="setbackM" label={t('roof.faces.setback')} {...m} grow />
      </Row>
      {face.measured && !number && (
        <SwitchField name="isGable" label={t('roof.faces.gable')} hint={t('roof.faces.gableHint')} />
      )}
    </FormSheet>
  );
}
