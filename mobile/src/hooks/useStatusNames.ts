import type { ProjectStage } from '@sunrafter/shared/entities/project';
import type { RequestStatus } from '@sunrafter/shared/entities/request';
import { useTranslation } from 'react-i18next';
import { useCompany } from './useStore';

interface StatusNames {
  statusName(status: RequestStatus): string;
  stageName(stage: ProjectStage): string;
}

/** Request statuses and project stages in the company's own words, where an Admin has set some. */
export function useStatusNames(): StatusNames {
  const { t } = useTranslation();
  const company = useCompany();
  return {
    statusName: (status) => company?.statusNames[status] ?? t(`terms.requestStatus.${status}`),
    stageName: (stage) => company?.stageNames[stage] ?? t(`terms.projectStage.${stage}`),
  };
}
