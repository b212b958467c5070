import { useNavigation } from '@react-navigation/native';
import type { StockItem } from '@sunrafter/shared/entities/stockItem';
import type { StockMove } from '@sunrafter/shared/entities/stockMove';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { space } from '../../theme/tokens';
import { reasonText } from './moveForm';
import { useQuantityText } from './useQuantityText';

const icons = { purchase: Truck, project_use: HardHat, correction: ClipboardCheck };

/** One line of an item's history. A move to or from a project opens that project. */
export function MoveRow({ move, item }: { move: StockMove; item: StockItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const quantityText = useQuantityText();
  const project = useRecord('project', move.projectId);
  const author = useRecord('member', move.byId);
  const isIncrease = move.delta > 0;
  const detail = [project?.name, move.note].filter(Boolean).join(' · ');
  const row = (
    <Row gap="md" style={styles.row}>
      <Icon icon={icons[move.reason]} />
      <Stack gap="none" grow>
        <Row>
          <Text variant="strong" grow>
            {reasonText(move.reason, isIncrease, t)}
          </Text>
          <SyncMark id={move.id} />
          <Text variant="label" tone={isIncrease ? 'success' : 'text'} tabular>
            {(isIncrease ? '+' : '') + quantityText(move.delta, item)}
          </Text>
        </Row>
        {detail !== '' && (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {[format.moment(move.at), author?.name].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Row>
  );
  return project ? (
    <Touchable onPress={() => navigation.navigate('Project', { id: project.id })}>{row}</Touchable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });
