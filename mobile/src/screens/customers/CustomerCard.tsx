import { useNavigation } from '@react-navigation/native';
import { lastContactAt } from '@sunrafter/shared/entities/contactLog';
import type { Customer } from '@sunrafter/shared/entities/customer';
import { isActiveProject } from '@sunrafter/shared/entities/project';
import Building from 'lucide-react-native/icons/building';
import HardHat from 'lucide-react-native/icons/hard-hat';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Disc } from '../../components/Disc';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { useRelated } from '../../hooks/useRecords';
import { space } from '../../theme/tokens';

export const CustomerCard = memo(function CustomerCard({ customer }: { customer: Customer }): ReactElement {
  const { id, type, name, address, phone, email } = customer;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const openProjects = useRelated('project', 'customerId', id).filter(isActiveProject).length;
  const lastContact = lastContactAt(useRelated('contactLog', 'customerId', id));
  const projectTone = openProjects ? 'accent' : 'muted';
  return (
    <Card bare>
      <Touchable onPress={() => navigation.navigate('Customer', { id })} style={styles.body}>
        {type === 'business' ? <Disc icon={Building} /> : <Avatar name={name} large />}
        <Stack gap="none" grow>
          <Row>
            <Text variant="strong" numberOfLines={2} grow>
              {name}
            </Text>
            <SyncMark id={id} />
          </Row>
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {address ?? phone ?? email ?? t(`terms.customerType.${type}`)}
          </Text>
          <Row wrap justify="space-between" style={styles.facts}>
            <Row gap="xs">
              <Icon icon={HardHat} tone={projectTone} size={14} />
              <Text variant={openProjects ? 'tag' : 'caption'} tone={projectTone}>
                {t('customers.openProjects', { count: openProjects })}
              </Text>
            </Row>
            <Row gap="xs">
              <Icon icon={MessageCircle} tone="muted" size={14} label={t('customers.lastContact')} />
              <Text variant="caption" tone="muted">
                {lastContact ? format.nearDay(lastContact) : t('customers.noContact')}
              </Text>
            </Row>
          </Row>
        </Stack>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, paddingRight: space.lg },
  facts: { marginTop: space.sm, rowGap: space.xs },
});
