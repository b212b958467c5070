import { isOpenRequest, type Request } from './entities/request';
import { isOpenTask, type Task } from './entities/task';
import { during } from './finance/periods';

/**
 * One member's day: their visits and call-backs by time, then their tasks due today and those overdue, latest first.
 * A task ticked today keeps its place, so that a slip of the thumb can be undone.
 */
export function agendaOf(
  memberId: string,
  today: string,
  requests: readonly Request[],
  tasks: readonly Task[],
): (Request | Task)[] {
  const isToday = during({ from: today, to: today });
  const actions = requests.filter(
    (request) => request.assigneeId === memberId && isOpenRequest(request) && isToday(request.nextActionAt),
  );
  const due = tasks.filter(
    (task) =>
      task.assigneeId === memberId &&
      task.dueDate !== null &&
      task.dueDate <= today &&
      (isOpenTask(task) || isToday(task.completedAt)),
  );
  return [
    ...actions.sort((a, b) => Date.parse(a.nextActionAt!) - Date.parse(b.nextActionAt!)),
    ...due.sort((a, b) => Date.parse(b.dueDate!) - Date.parse(a.dueDate!)),
  ];
}
