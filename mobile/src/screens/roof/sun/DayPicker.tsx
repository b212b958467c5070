import { isDay } from '@sunrafter/shared/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../hooks/useServices';
import { radius, space } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';
import { useSunDay } from './SunClock';

/** A half-typed date stays in the input, and the sun keeps to the last whole one. */
export function DayPicker(): ReactElement {
  const { t } = useTranslation();
  const { DateInput } = useServices();
  const styles = useStyles();
  const format = useFormat();
  const { day, setDay } = useSunDay();
  const [typed, setTyped] = useState<string | null>(day);

  function change(next: string | null): void {
    setTyped(next);
    if (next && isDay(next)) setDay(next);
  }

  return (
    <Row gap="none" grow style={styles.pill}>
      <Icon icon={Calendar} size={18} />
      <DateInput mode="date" label={t('roof.sun.day')} value={typed} text={format.day(day)} onChange={change} />
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  pill: {
    maxWidth: 190,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: theme.border,
  },
}));
