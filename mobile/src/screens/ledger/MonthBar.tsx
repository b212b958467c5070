import dayjs from 'dayjs';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Disc';
import { Well } from '../../components/form/Field';
import { FieldButton } from '../../components/form/FieldButton';
import { Row, Stack } from '../../components/Layout';
import { PickerSheet } from '../../components/PickerSheet';
import { useFormat } from '../../hooks/useFormat';

export const ALL_MONTHS = 'all';

interface Props {
  /** `YYYY-MM`, or `ALL_MONTHS`. */
  month: string;
  /** Those that the list offers. The arrows reach any other. */
  months: readonly string[];
  onChange(month: string): void;
}

export function MonthBar({ month, months, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isPicking, setPicking] = useState(false);
  const isAll = month === ALL_MONTHS;
  const step = (by: number): void => onChange(dayjs(month).add(by, 'month').format('YYYY-MM'));
  const nameOf = (named: string): string =>
    named === ALL_MONTHS ? t('ledger.month.all') : `${format.month(named)} ${named.slice(0, 4)}`;
  return (
    <Row>
      <IconButton icon={ChevronLeft} label={t('ledger.month.previous')} disabled={isAll} onPress={() => step(-1)} />
      <Stack grow>
        <Well isFilled={false}>
          <FieldButton
            label={t('ledger.month.label')}
            text={nameOf(month)}
            isEmpty={false}
            icon={ChevronDown}
            onPress={() => setPicking(true)}
          />
        </Well>
      </Stack>
      <IconButton icon={ChevronRight} label={t('ledger.month.next')} disabled={isAll} onPress={() => step(1)} />
      {isPicking && (
        <PickerSheet
          title={t('ledger.month.label')}
          items={[ALL_MONTHS, ...months].map((id) => ({ id }))}
          selectedId={month}
          describe={({ id }) => ({ title: nameOf(id) })}
          onPick={({ id }) => onChange(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}
