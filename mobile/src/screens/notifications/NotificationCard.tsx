import type { Notification } from '@sunrafter/shared/entities/notification';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Disc } from '../../components/Disc';
import type { Glyph } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { brand, radius, space } from '../../theme/tokens';
import { useNotificationText } from './useNotificationText';

const icons: Record<Notification['kind'], Glyph> = {
  stale_request: Clock,
  low_stock: Package,
  request_assigned: Inbox,
  task_assigned: ListChecks,
};

export function NotificationCard({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { kind, read, createdAt } = notification;
  const { title, body } = useNotificationText()(notification);
  const when = useFormat().moment(createdAt);
  const spoken = `${body} ${when}`;
  return (
    <Card bare raised={!read}>
      <Touchable
        aria-label={read ? spoken : `${t('notifications.unread')}: ${spoken}`}
        onPress={onPress}
        style={styles.card}
      >
        <Disc icon={icons[kind]} />
        <Stack gap="xs" grow>
          <Row>
            <Text variant={read ? 'body' : 'strong'} tone={read ? 'secondary' : 'text'} grow>
              {title}
            </Text>
            {!read && <View style={styles.dot} />}
          </Row>
          <Text variant="small" tone={read ? 'muted' : 'secondary'}>
            {body}
          </Text>
          <Text variant="caption" tone="muted">
            {when}
          </Text>
        </Stack>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: space.lg },
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: brand.orange },
});
