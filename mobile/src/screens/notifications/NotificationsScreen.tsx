import BellRing from 'lucide-react-native/icons/bell-ring';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipBar } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { PermissionNotice } from '../../components/PermissionNotice';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { useSave } from '../../hooks/useAttempt';
import { useTable } from '../../hooks/useRecords';
import { useEditor, useServices } from '../../hooks/useServices';
import { useSystemSetting } from '../../hooks/useSystemSetting';
import { newestFirst } from '../../store/orders';
import { NotificationCard } from './NotificationCard';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const save = useSave();
  const open = useOpenNotification();
  const [areAlertsAllowed = true] = useSystemSetting(useServices().alerts.areAllowed);
  const [filter, setFilter] = useState<'all' | 'unread'>('all');
  const all = useTable('notification').sortedBy(newestFirst);
  const unread = all.filter(({ read }) => !read);
  const markAllRead = (): Promise<boolean> =>
    save(...unread.map((notification) => editor.update('notification', notification, { read: true })));

  return (
    <Screen
      title={t('notifications.title')}
      scrolls={false}
      pinned={
        <>
          {!areAlertsAllowed && <PermissionNotice message={t('notifications.denied')} />}
          {all.length > 0 && (
            <ChipBar
              label={t('common.filters')}
              value={filter}
              onChange={setFilter}
              options={[
                { value: 'all', label: t('common.all'), count: all.length },
                { value: 'unread', label: t('notifications.unread'), count: unread.length },
              ]}
            />
          )}
        </>
      }
      footer={
        unread.length > 0 && (
          <Button variant="secondary" icon={CheckCheck} label={t('notifications.markAllRead')} onPress={markAllRead} />
        )
      }
    >
      <RecordList
        items={filter === 'all' ? all : unread}
        filterKey={filter}
        gap="sm"
        renderItem={(notification) => (
          <NotificationCard notification={notification} onPress={() => open(notification)} />
        )}
        empty={
          <EmptyState
            icon={BellRing}
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          />
        }
      />
    </Screen>
  );
}
