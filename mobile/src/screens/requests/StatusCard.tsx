import { useNavigation } from '@react-navigation/native';
import { isOpenRequest, nextStatuses, openStatuses, type Request } from '@sunrafter/shared/entities/request';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import HardHat from 'lucide-react-native/icons/hard-hat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { useStatusNames } from '../../hooks/useStatusNames';
import { useActor } from '../../hooks/useStore';
import { radius, size, space, statusColors } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { useStatusFlow } from './useStatusFlow';
import { WaitingBadge } from './WaitingBadge';

const steps: readonly Request['status'][] = [...openStatuses, 'won'];

/** Where a request stands, and the next step in one tap. */
export function StatusCard({ request }: { request: Request }): ReactElement {
  const { id, status, projectId } = request;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const format = useFormat();
  const { statusName } = useStatusNames();
  const { chooseStatus, moveTo, dialog } = useStatusFlow();
  const [next] = nextStatuses(status, useActor().role);
  const reached = status === 'lost' ? steps.length : steps.indexOf(status);

  return (
    <Card>
      <Touchable
        aria-label={t('requests.status.change', { status: statusName(status) })}
        onPress={() => chooseStatus(id)}
        style={styles.head}
      >
        <Row wrap justify="space-between">
          <Row style={styles.shrinks}>
            <Text variant="subheading" style={styles.shrinks}>
              {statusName(status)}
            </Text>
            <Icon icon={ChevronDown} size={18} />
            <SyncMark id={id} field="status" />
          </Row>
          {status === 'new' ? (
            <WaitingBadge request={request} />
          ) : (
            <Text variant="caption" tone="muted">
              {format.moment(request.statusChangedAt)}
            </Text>
          )}
        </Row>
        <Row gap="xs">
          {steps.map((step, index) => (
            <View key={step} style={[styles.step, index <= reached && { backgroundColor: statusColors[status] }]} />
          ))}
        </Row>
      </Touchable>
      {isOpenRequest(request) && (
        <ButtonRow>
          {next && next !== 'won' && (
            <Button
              variant="secondary"
              icon={ArrowRight}
              label={statusName(next)}
              onPress={() => moveTo(request, next)}
            />
          )}
          <Button
            variant={next === 'won' ? 'primary' : 'secondary'}
            icon={HardHat}
            label={t(next === 'won' ? 'requests.convert.title' : 'requests.convert.short')}
            onPress={() => moveTo(request, 'won')}
          />
        </ButtonRow>
      )}
      {projectId ? (
        <Button
          icon={HardHat}
          label={t('requests.openProject')}
          onPress={() => navigation.navigate('Project', { id: projectId })}
        />
      ) : null}
      {status === 'lost' &&
        (next ? (
          <Button
            variant="secondary"
            icon={RotateCcw}
            label={t('requests.status.reopen')}
            onPress={() => moveTo(request, next)}
          />
        ) : (
          <Text variant="small" tone="muted">
            {t('problems.reopen_needs_admin')}
          </Text>
        ))}
      {dialog}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  head: { minHeight: size.touch, gap: space.md },
  shrinks: { flexShrink: 1 },
  step: { flex: 1, height: space.sm, borderRadius: radius.pill, backgroundColor: theme.track },
}));
