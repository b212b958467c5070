import { isLateProject, type Project } from '@sunrafter/shared/entities/project';
import { isOverdue, progressOf, wholeProgressOf, type Task } from '@sunrafter/shared/entities/task';
import { expect, test } from 'vitest';

const tasks = (counts: Partial<Record<Task['status'], number>>) =>
  Object.entries(counts).flatMap(([status, count]) => Array<Task>(count).fill({ status } as Task));

test.each([
  [{}, 0, 0],
  [{ todo: 2, doing: 1 }, 0, 0],
  [{ done: 1, doing: 1, todo: 2 }, 25, 25],
  [{ done: 3, todo: 5 }, 37.5, 38],
  [{ done: 199, todo: 1 }, 99.5, 99],
  [{ done: 7 }, 100, 100],
])('progress of %o is %d, shown as %d', (counts, exact, shown) => {
  expect(progressOf(tasks(counts))).toBe(exact);
  expect(wholeProgressOf(tasks(counts))).toBe(shown);
});

test.each([
  ['todo', '2027-05-01', '2027-05-01', false],
  ['todo', '2027-05-01', '2027-05-02', true],
  ['doing', '2026-12-31', '2027-01-01', true],
  ['done', '2027-05-01', '2027-05-02', false],
  ['todo', null, '2027-05-02', false],
])('a %s task due %s is overdue on %s: %s', (status, dueDate, today, expected) => {
  expect(isOverdue({ status, dueDate } as Task, today)).toBe(expected);
});

test.each([
  ['installation', '2027-05-02', false],
  ['installation', '2027-05-01', true],
  ['installation', null, false],
  ['done', '2027-05-01', false],
  ['cancelled', '2027-05-01', false],
])('a project in %s with the target %s is late on 2 May: %s', (stage, targetDate, expected) => {
  expect(isLateProject({ stage, targetDate } as Project, '2027-05-02')).toBe(expected);
});
