import { useNavigation } from '@react-navigation/native';
import { isLateProject, type Project } from '@sunrafter/shared/entities/project';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Row, Stack } from '../../components/Layout';
import { StripeCard } from '../../components/StripeCard';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { useStatusNames } from '../../hooks/useStatusNames';
import { kwpText } from '../../i18n/solar';
import { statusColors } from '../../theme/tokens';
import { ProjectProgress } from './ProjectProgress';
import { StageSheet } from './StageSheet';
import { useTeam } from './useTeam';

const MAX_INITIALS = 3;

function TeamInitials({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const team = useTeam(project);
  if (!team.length) {
    return (
      <Text variant="small" tone="muted">
        {t('projects.noTeam')}
      </Text>
    );
  }
  return (
    <Row gap="xs" role="img" aria-label={team.map(({ name }) => name).join(', ')}>
      {team.slice(0, MAX_INITIALS).map(({ id, name }) => (
        <Avatar key={id} name={name} />
      ))}
      {team.length > MAX_INITIALS && (
        <Text variant="tag" tone="muted">
          +{team.length - MAX_INITIALS}
        </Text>
      )}
    </Row>
  );
}

function TargetDate({ project }: { project: Project }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isLate = isLateProject(project, useToday());
  if (!project.targetDate) return null;
  return isLate ? (
    <Badge tone="error" icon={AlarmClock} label={t('tasks.wasDue', { day: format.day(project.targetDate) })} />
  ) : (
    <Badge icon={Flag} label={format.nearDay(project.targetDate)} />
  );
}

export function ProjectCard({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const customer = useRecord('customer', project.customerId);
  const stage = useStatusNames().stageName(project.stage);
  // A list may hand this card another project while the sheet is open, so the sheet keeps the one that was tapped.
  const [tapped, setTapped] = useState<Project>();
  const place = [customer && !project.name.includes(customer.name) && customer.name, project.siteAddress];
  return (
    <>
      <StripeCard
        status={stage}
        color={statusColors[project.stage]}
        stripeLabel={t('projects.changeStageOf', { name: project.name, stage })}
        onPressStripe={() => setTapped(project)}
        onPress={() => navigation.navigate('Project', { id: project.id })}
      >
        <Stack gap="none">
          <Row align="baseline">
            <Text variant="subheading" numberOfLines={2} grow>
              {project.name}
            </Text>
            {project.systemKwp !== null && (
              <Text variant="caption" tone="muted">
                {kwpText(project.systemKwp, format)}
              </Text>
            )}
          </Row>
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {place.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <ProjectProgress project={project} />
        <Row wrap justify="space-between">
          <TeamInitials project={project} />
          <Row>
            <SyncMark id={project.id} labelled={!project.targetDate} />
            <TargetDate project={project} />
          </Row>
        </Row>
      </StripeCard>
      {tapped && <StageSheet project={tapped} onClose={() => setTapped(undefined)} />}
    </>
  );
}
