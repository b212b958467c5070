import { useNavigation } from '@react-navigation/native';
import type { ContactLog } from '@sunrafter/shared/entities/contactLog';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QuickAction } from '../../components/Disc';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { AddRow, ListRow } from '../../components/Rows';
import { ShortList } from '../../components/ShortList';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { sorted } from '../../store/orders';
import { space } from '../../theme/tokens';

const icons = { call: Phone, visit: MapPin, email: Mail, note: StickyNote };

function LogRow({ entry: { id, kind, at, text, authorId } }: { entry: ContactLog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const author = useRecord('member', authorId);
  return (
    <Touchable onPress={() => navigation.navigate('LogForm', { id })} style={styles.row}>
      <Icon icon={icons[kind]} />
      <Stack gap="xs" grow>
        <Row>
          <Row wrap grow align="baseline" style={styles.head}>
            <Text variant="label">{t(`terms.contactKind.${kind}`)}</Text>
            <Text variant="caption" tone="muted">
              {[format.moment(at), author?.name].filter(Boolean).join(' · ')}
            </Text>
          </Row>
          <SyncMark id={id} />
        </Row>
        <Text variant="small" tone="secondary">
          {text}
        </Text>
      </Stack>
    </Touchable>
  );
}

/** A customer's communication log, the latest first. */
export function LogList({ customerId, entries }: { customerId: string; entries: readonly ContactLog[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ShortList items={sorted(entries, ({ at }) => -Date.parse(at))} renderItem={(entry) => <LogRow entry={entry} />}>
      {!entries.length && (
        <ListRow
          icon={NotebookPen}
          iconTone="muted"
          title={t('customers.log.empty')}
          subtitle={t('customers.log.emptyHint')}
        />
      )}
      <AddRow label={t('customers.log.add')} onPress={() => navigation.navigate('LogForm', { customerId })} />
    </ShortList>
  );
}

/** The quick action that adds to a customer's log. */
export function LogAction({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QuickAction
      icon={NotebookPen}
      label={t('customers.actions.log')}
      onPress={() => navigation.navigate('LogForm', { customerId })}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  head: { rowGap: 0 },
});
