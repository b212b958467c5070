import { getIn, useFormikContext } from 'formik';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Stack } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  title: string;
  /** What it holds, shown while it is folded. */
  summary?: string;
  /** The values inside. It ticks when all are filled and valid, and opens when a submit fails on one. */
  fields: readonly string[];
  startsOpen?: boolean;
  children: ReactNode;
}

/** A part of a long form that folds away. */
export function FormSection({ title, summary, fields, startsOpen = false, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { values, errors, submitCount } = useFormikContext();
  const [isOpen, setOpen] = useState(startsOpen);
  const isFaulty = fields.some((field) => getIn(errors, field));
  const isComplete = !isFaulty && fields.every((field) => (getIn(values, field) ?? '') !== '');
  if (isFaulty && submitCount > 0 && !isOpen) setOpen(true);
  return (
    <Card bare>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.head}>
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          {summary && !isOpen ? (
            <Text variant="small" tone="muted">
              {summary}
            </Text>
          ) : null}
        </Stack>
        {isComplete && <Icon icon={CircleCheck} tone="success" size={18} label={t('common.complete')} />}
        <Icon icon={isOpen ? ChevronUp : ChevronDown} />
      </Touchable>
      {isOpen && (
        <Stack gap="lg" style={styles.body}>
          {children}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.lg },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
