import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Disc';
import { useUnreadCount } from './useUnreadCount';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      badge={count}
      label={count ? t('notifications.bell', { unread: count }) : t('notifications.title')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
