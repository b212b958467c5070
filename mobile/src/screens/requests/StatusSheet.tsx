import { useNavigation } from '@react-navigation/native';
import { nextStatuses, type Request, type RequestStatus } from '@sunrafter/shared/entities/request';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { StatusDot } from '../../components/StatusDot';
import { Text } from '../../components/Text';
import { useRecord } from '../../hooks/useRecords';
import { useStatusNames } from '../../hooks/useStatusNames';
import { useActor } from '../../hooks/useStore';

interface Props {
  request: Request;
  /** The sheet closes first. */
  onPick(status: RequestStatus): unknown;
  onClose(): void;
}

/** Lists where a request can go from here, or says why it stays. */
export function StatusSheet({ request: { status, customerId, projectId }, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { statusName } = useStatusNames();
  const customer = useRecord('customer', customerId);
  const choices = nextStatuses(status, useActor().role);
  const standing = status === 'won' || status === 'lost' ? status : 'open';

  const closeAnd = (action: () => unknown) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet title={customer?.name ?? t('requests.status.label')} onClose={onClose}>
      <Text tone="secondary">{t(`requests.status.standing.${standing}`, { status: statusName(status) })}</Text>
      {choices.length > 0 && (
        <CardList>
          {choices.map((next) => (
            <ListRow
              key={next}
              leading={<StatusDot status={next} />}
              title={statusName(next)}
              subtitle={next === 'won' ? t('requests.convert.title') : undefined}
              onPress={closeAnd(() => onPick(next))}
            />
          ))}
        </CardList>
      )}
      {projectId ? (
        <Button
          label={t('requests.openProject')}
          onPress={closeAnd(() => navigation.navigate('Project', { id: projectId }))}
        />
      ) : null}
    </Sheet>
  );
}
