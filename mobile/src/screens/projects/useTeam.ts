import type { Member } from '@sunrafter/shared/entities/member';
import type { Project } from '@sunrafter/shared/entities/project';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useStore';

/** The project's team, with those who have since left the company. */
export const useTeam = (project: Project | undefined): Member[] =>
  useAppSelector(
    ({ sync }) => (project?.teamIds ?? []).flatMap((id) => sync.view.get('member', id) ?? []),
    shallowEqual,
  );
