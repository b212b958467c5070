import { useNavigation } from '@react-navigation/native';
import { isOverdue } from '@sunrafter/shared/entities/task';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type Glyph } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useTable } from '../../hooks/useRecords';
import { radius, space, type Tone } from '../../theme/tokens';
import { useStockLevels } from '../stock/useStockLevels';

interface Props {
  icon: Glyph;
  label: string;
  count: number;
  /** The count's colour once it is above 0. */
  tone: Tone;
  onPress(): void;
}

function AlertTile({ icon, label, count, tone, onPress }: Props): ReactElement {
  const value = useFormat().number(count);
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.target}>
      <Card raised bare style={styles.tile}>
        <Row>
          <Icon icon={icon} tone="muted" size={16} />
          <Text variant="small" tone="muted" grow>
            {label}
          </Text>
        </Row>
        <Row>
          <Text variant="title" tone={count ? tone : 'text'} tabular grow>
            {value}
          </Text>
          <Icon icon={ChevronRight} size={18} />
        </Row>
      </Card>
    </Touchable>
  );
}

export function AlertTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const tasks = useTable('task').all();
  const levels = useStockLevels();
  return (
    <Row gap="md" align="stretch">
      <AlertTile
        icon={AlarmClock}
        tone="error"
        label={t('dashboard.overdueTasks')}
        count={tasks.filter((task) => isOverdue(task, today)).length}
        onPress={() => navigation.navigate('Tasks', { filter: 'overdue' })}
      />
      <AlertTile
        icon={Package}
        tone="warning"
        label={t('dashboard.lowStock')}
        count={levels.filter(({ isLow }) => isLow).length}
        onPress={() => navigation.navigate('Stock', { filter: 'low' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, borderRadius: radius.card },
  tile: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: space.lg, paddingVertical: space.md },
});
