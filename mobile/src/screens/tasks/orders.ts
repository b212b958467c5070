import type { Task } from '@sunrafter/shared/entities/task';

/** Sorts after every digit. */
const LAST = '~';

/** The standard tasks in their order, then the others as they were added. */
export const inPlanOrder = ({ position, createdAt }: Task): string =>
  (position?.toString().padStart(4, '0') ?? LAST) + createdAt;

/** Tasks without a date come last, project by project. */
export const soonestDueFirst = (task: Task): string => (task.dueDate ?? LAST) + task.projectId + inPlanOrder(task);

export const lastDoneFirst = ({ completedAt, updatedAt }: Task): number => -Date.parse(completedAt ?? updatedAt);
