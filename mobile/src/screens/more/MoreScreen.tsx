import BookOpen from 'lucide-react-native/icons/book-open';
import Bell from 'lucide-react-native/icons/bell';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card, CardList } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { useActor, useCompany } from '../../hooks/useStore';
import type { TabProps } from '../../navigation/routes';
import { screens } from '../../navigation/screens';
import { useUnreadCount } from '../notifications/useUnreadCount';

const groups = [
  [
    ['Tasks', ListChecks],
    ['Quotes', FileText],
    ['Calculator', Calculator],
    ['RoofDesigner', House],
  ],
  [
    ['Stock', Package],
    ['Ledger', BookOpen],
    ['Reports', ChartColumn],
  ],
  [
    ['Notifications', Bell],
    ['Admin', ShieldCheck],
    ['Settings', Settings],
  ],
] as const;

function Profile(): ReactElement {
  const { t } = useTranslation();
  const { name, email, role } = useMe();
  return (
    <Card raised>
      <Row gap="md">
        <Avatar name={name} large />
        <Stack gap="none" grow>
          <Row>
            <Text variant="strong" grow>
              {name}
            </Text>
            <Badge tone="accent" label={t(`terms.role.${role}`)} />
          </Row>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {email}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function MoreScreen({ navigation }: TabProps<'More'>): ReactElement {
  const { t } = useTranslation();
  const { role } = useActor();
  const unread = useUnreadCount();
  const unreadBadge = unread > 0 ? <Badge tone="accent" label={t('more.unread', { unread })} /> : undefined;
  return (
    <Screen title={t('common.tabs.More')} subtitle={useCompany()?.name}>
      <Profile />
      {groups.map((group, index) => (
        <CardList key={index}>
          {group
            .filter(([name]) => screens[name]?.roles?.includes(role) ?? true)
            .map(([name, icon]) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`more.${name}.title`)}
                subtitle={t(`more.${name}.hint`)}
                trailing={name === 'Notifications' ? unreadBadge : undefined}
                onPress={() => navigation.navigate(name)}
              />
            ))}
        </CardList>
      ))}
    </Screen>
  );
}
