import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { Sunrise } from '../../components/Sunrise';
import { Text } from '../../components/Text';
import { useActor, useAppSelector } from '../../hooks/useStore';
import { space } from '../../theme/tokens';

export function NoData(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useActor().role === 'admin';
  const hasSynced = useAppSelector(({ sync }) => sync.confirmed.settledSeq > 0);
  return (
    <Card bare>
      <View style={styles.picture}>
        <Sunrise view="house" />
      </View>
      <Stack gap="lg" style={styles.content}>
        <Stack gap="xs">
          <Text variant="heading" align="center" role="heading" aria-level={2}>
            {t('dashboard.empty.title')}
          </Text>
          <Text tone="muted" align="center">
            {t(hasSynced ? 'dashboard.empty.message' : 'dashboard.empty.notSynced')}
          </Text>
        </Stack>
        <Stack gap="sm">
          <Button
            icon={UserPlus}
            label={t('dashboard.empty.addCustomer')}
            onPress={() => navigation.navigate('CustomerForm')}
          />
          <Button
            variant="secondary"
            icon={Inbox}
            label={t('dashboard.empty.addRequest')}
            onPress={() => navigation.navigate('RequestForm')}
          />
          {isAdmin && hasSynced && (
            <Button variant="link" label={t('dashboard.empty.setUp')} onPress={() => navigation.navigate('Admin')} />
          )}
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 2, maxHeight: 280 },
  content: { alignSelf: 'center', width: '100%', maxWidth: 400, padding: space.xl },
});
