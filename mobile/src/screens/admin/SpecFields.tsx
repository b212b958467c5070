import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/form/NumberField';
import { Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useMeasures } from '../../hooks/useMeasures';
import { specRows, specUnits, type ItemKind } from './itemForm';

export function SpecFields({ kind }: { kind: ItemKind }): ReactElement | null {
  const { t } = useTranslation();
  const { mm } = useMeasures();
  const rows = specRows[kind];
  if (!rows) return null;
  return (
    <Section title={t('admin.item.specs')}>
      {rows.map((specs) => (
        <Row key={specs[0]} align="flex-start" gap="md">
          {specs.map((spec) => (
            <NumberField
              key={spec}
              grow
              name={`specs.${spec}`}
              label={t(`admin.item.spec.${spec}`)}
              {...(spec in specUnits ? { unit: specUnits[spec] } : mm)}
            />
          ))}
        </Row>
      ))}
      {kind === 'panel' && (
        <Text variant="caption" tone="muted">
          {t('admin.item.panelHint')}
        </Text>
      )}
    </Section>
  );
}
