import type { Member } from '@sunrafter/shared/entities/member';
import { roles } from '@sunrafter/shared/roles';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ChipBar } from '../../components/Chips';
import { Notice } from '../../components/Notice';
import { ListRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ShortList } from '../../components/ShortList';
import { useTable } from '../../hooks/useRecords';
import { useActor, useAppSelector } from '../../hooks/useStore';
import { byName } from '../../store/orders';
import { InviteList } from './InviteList';
import { InviteSheet, type Invitee } from './InviteSheet';
import { MemberSheet } from './MemberSheet';
import { useInvites } from './useInvites';

/** The role that sees least, so that a hasty invite gives no prices away. */
const NEWCOMER: Invitee = { email: '', role: 'project' };

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const members = useTable('member').sortedBy(byName);
  const isOffline = useAppSelector(({ sync }) => sync.status.isOffline);
  const invites = useInvites();
  const [edited, setEdited] = useState<Member>();
  const [invitee, setInvitee] = useState<Invitee>();
  const [shown, setShown] = useState<'members' | 'invites'>('members');
  const current = members.filter(({ active }) => active);
  const groups = [
    ...roles.map((role) => ({
      title: t(`terms.role.${role}`),
      items: current.filter((member) => member.role === role),
    })),
    { title: t('admin.team.former'), items: members.filter(({ active }) => !active) },
  ].filter(({ items }) => items.length);

  /** A former member comes back through a new invite. One who deleted their account left no address for it. */
  const row = (member: Member): ReactElement => (
    <ListRow
      leading={<Avatar name={member.name} large />}
      title={member.id === actor.id ? t('admin.team.you', { name: member.name }) : member.name}
      subtitle={member.email}
      onPress={isOffline || !member.email ? undefined : () => (member.active ? setEdited(member) : setInvitee(member))}
    />
  );

  return (
    <Screen
      title={t('admin.team.title')}
      pinned={
        <ChipBar
          label={t('admin.team.title')}
          value={shown}
          onChange={setShown}
          options={[
            { value: 'members', label: t('admin.team.members'), count: current.length },
            { value: 'invites', label: t('admin.invites.title'), count: invites.items?.length },
          ]}
        />
      }
      footer={
        <Button
          icon={UserPlus}
          label={t('admin.invites.add')}
          disabled={isOffline}
          onPress={() => setInvitee(NEWCOMER)}
        />
      }
    >
      {isOffline && <Notice tone="warning" message={t('admin.team.offline')} />}
      {shown === 'members'
        ? groups.map(({ title, items }) => (
            <Section key={title} title={title}>
              <ShortList items={items} renderItem={row} />
            </Section>
          ))
        : !isOffline && <InviteList invites={invites} />}
      {edited && <MemberSheet member={edited} onClose={() => setEdited(undefined)} />}
      {invitee && (
        <InviteSheet
          initial={invitee}
          send={(to) => invites.send(to).then(() => setShown('invites'))}
          onClose={() => setInvitee(undefined)}
        />
      )}
    </Screen>
  );
}
