import LayoutList from 'lucide-react-native/icons/layout-list';
import Building from 'lucide-react-native/icons/building';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardList } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { useActiveMembers } from '../../hooks/useMembers';
import { useTable } from '../../hooks/useRecords';
import { useCompany } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { CompanyLogo } from './CompanyLogo';

export function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const members = useActiveMembers();
  const items = useTable('stockItem').where('archived', false);
  return (
    <Screen title={t('admin.title')}>
      {company && (
        <Card raised>
          <Row gap="lg">
            <CompanyLogo fileId={company.logoFileId} />
            <Stack gap="xs" grow>
              <Text variant="subheading">{company.name}</Text>
              <Text variant="small" tone="muted">
                {company.address ?? t('admin.company.noAddress')}
              </Text>
            </Stack>
            <SyncMark id={company.id} />
          </Row>
        </Card>
      )}
      <CardList>
        <ListRow
          icon={Users}
          title={t('admin.team.title')}
          subtitle={t('admin.team.summary', { count: members.length })}
          onPress={() => navigation.navigate('Team')}
        />
        <ListRow
          icon={Building}
          title={t('admin.company.title')}
          subtitle={t('admin.company.summary')}
          onPress={() => navigation.navigate('CompanyForm')}
        />
        <ListRow
          icon={LayoutList}
          title={t('admin.catalogue.title')}
          subtitle={t('admin.catalogue.summary', { count: items.length })}
          onPress={() => navigation.navigate('Catalogue')}
        />
        <ListRow
          icon={Tags}
          title={t('admin.names.title')}
          subtitle={t('admin.names.summary')}
          onPress={() => navigation.navigate('StatusNames')}
        />
      </CardList>
    </Screen>
  );
}
