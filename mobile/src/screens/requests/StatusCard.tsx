import { useNavigation } from '@react-navigation/native';
import { can } from '@sunrafter/shared/entities/access';
import { isOpenRequest, nextStatuses, openStatuses, type Request } from '@sunrafter/shared/entities/request';
import FileText from 'lucide-react-native/icons/file-text';
import HardHat from 'lucide-react-native/icons/hard-hat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useRelated } from '../../hooks/useRecords';
import { useStatusNames } from '../../hooks/useStatusNames';
import { useActor } from '../../hooks/useStore';
import { radius, space, statusColors } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { RequestSyncMark } from './RequestSyncMark';
import { useStatusFlow } from './useStatusFlow';
import { WaitingBadge } from './WaitingBadge';

const steps: readonly Request['status'][] = [...openStatuses, 'won'];

/** Where a request stands, and the way to move it on. */
export function StatusCard({ request }: { request: Request }): ReactElement {
  const { id, status, projectId } = request;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const format = useFormat();
  const { statusName } = useStatusNames();
  const { chooseStatus, moveTo, dialog } = useStatusFlow();
  const actor = useActor();
  const hasQuote = useRelated('quote', 'requestId', id).length > 0;
  const needsQuote = !hasQuote && status !== 'quoted' && can(actor, 'create', 'quote');
  const [next] = nextStatuses(status, actor.role);
  const reached = status === 'lost' ? steps.length : steps.indexOf(status);

  return (
    <Card raised style={styles.card}>
      <Stack gap="xs">
        <Row>
          <StatusPill
            status={statusName(status)}
            color={statusColors[status]}
            label={t('requests.status.change', { status: statusName(status) })}
            onPress={() => chooseStatus(id)}
          />
          <RequestSyncMark request={request} field="status" />
          <Stack grow align="flex-end">
            {status === 'new' ? (
              <WaitingBadge request={request} />
            ) : (
              <Text variant="small" tone="secondary" align="right">
                {format.moment(request.statusChangedAt)}
              </Text>
            )}
          </Stack>
        </Row>
        <Row gap="xs">
          {steps.map((step, index) => (
            <View key={step} style={[styles.step, index <= reached && { backgroundColor: statusColors[status] }]} />
          ))}
        </Row>
      </Stack>
      {isOpenRequest(request) && (
        <ButtonRow>
          {needsQuote && (
            <Button
              icon={FileText}
              label={t('requests.writeQuote')}
              onPress={() => navigation.navigate('Quote', { requestId: id })}
            />
          )}
          <Button
            variant={status === 'quoted' ? 'primary' : 'secondary'}
            icon={HardHat}
            label={t(needsQuote ? 'requests.convert.short' : 'requests.convert.title')}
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
  card: { paddingTop: space.sm, gap: space.lg },
  step: { flex: 1, height: space.xs + 2, borderRadius: radius.pill, backgroundColor: theme.track },
}));
