import { randomUUID } from 'node:crypto';
import { projectIdFor } from '@sunrafter/shared/entities/conversion';
import { projectStages, type ProjectStage } from '@sunrafter/shared/entities/project';
import { catalogue, priceOf, type ItemIds } from './catalogue';
import { DAYS_TO_DECIDE, type Job } from './sales';
import type { Colleague, Timeline } from './timeline';

export interface Step {
  title: string;
  stage: ProjectStage;
  /** Days from the project's start. */
  due: number;
  checklist: string[];
}

// prettier-ignore
export const steps: Step[] = [
  { title: 'Survey the site', stage: 'planning', due: 3, checklist: ['Measure the roof', 'Photograph the meter cabinet', 'Agree the cable route'] },
  { title: 'Draw the string plan', stage: 'design', due: 12, checklist: ['Check wind and snow loads', 'Choose the inverter’s place'] },
  { title: 'Apply for the grid connection', stage: 'permits', due: 25, checklist: ['Site plan', 'Data sheets', 'Customer’s signature'] },
  { title: 'Put up the scaffolding', stage: 'installation', due: 39, checklist: [] },
  { title: 'Mount rails and panels', stage: 'installation', due: 42, checklist: ['Roof hooks', 'Rails and earthing', 'Panels', 'Replace broken tiles'] },
  { title: 'Wire the inverter', stage: 'installation', due: 47, checklist: ['DC strings', 'AC feed and surge protection', 'Labels'] },
  { title: 'Test and commission', stage: 'commissioning', due: 57, checklist: ['Insulation test', 'String voltages', 'Set up monitoring'] },
  { title: 'Hand over to the customer', stage: 'commissioning', due: 62, checklist: ['Explain the app', 'Sign the handover report'] },
];

const DAYS_TO_DELIVERY = 38;
const DAYS_TO_FINISH = 68;
const fitters: Colleague[] = ['jonas', 'tomasz', 'amira'];

/** The project that a won job became: its tasks, the stock it used, and its income and expenses. */
export function addProject(timeline: Timeline, job: Job, items: ItemIds): void {
  const stage = projectStages.find((each) => each === job.reached);
  if (!stage) return;
  const { requestId, seller, system, index } = job;
  const projectId = projectIdFor(requestId);
  const start = DAYS_TO_DECIDE - job.age;
  const lastDay = stage === 'cancelled' ? 10 : -start;
  const crew = [fitters[index % 3]!, fitters[(index + 2) % 3]!];
  const after = (days: number, who: Colleague, act: Parameters<Timeline['on']>[2]): void => {
    if (days <= lastDay) timeline.on(start + days, who, act);
  };
  const book = (days: number, kind: string, category: string, amount: number, note: string): void =>
    after(days, 'mara', (author) =>
      author.create('ledgerEntry', { projectId, kind, category, amount, note, date: timeline.day(start + days) }),
    );

  after(0, seller, (author) => {
    const dates = { startDate: timeline.day(start), targetDate: timeline.day(start + DAYS_TO_FINISH) };
    const teamIds = [...crew, seller].map((who) => timeline.team[who].id);
    author.create('project', { requestId, teamIds, ...dates }, projectId);
  });
  after(Math.min(lastDay, DAYS_TO_FINISH), seller, (author) => author.update('project', projectId, { stage }));

  const rank = projectStages.indexOf(stage);
  const current = steps.findIndex((step) => projectStages.indexOf(step.stage) >= rank && step.due > lastDay - 6);
  (stage === 'cancelled' ? steps.slice(0, 1) : steps).forEach(({ title, due, checklist: texts }, position) => {
    const id = randomUUID();
    const who = position === 2 ? 'mara' : position === steps.length - 1 ? seller : crew[position % 2]!;
    const ticked = (count: number) => texts.map((text, place) => ({ text, done: place < count }));
    const task = { projectId, title, position, assigneeId: timeline.team[who].id, dueDate: timeline.day(start + due) };
    after(0, seller, (author) => author.create('task', { ...task, checklist: ticked(0) }, id));
    if (current >= 0 && position > current) return;
    const work =
      position === current
        ? { status: 'doing', checklist: ticked(texts.length / 2) }
        : { status: 'done', checklist: ticked(texts.length) };
    after(Math.min(due, lastDay - 1), who, (author) => author.update('task', id, work));
  });
  if (stage === 'cancelled') {
    const text = 'Cancelled: the roof has to be renewed first. Ask again next spring.';
    return after(lastDay, seller, (author) => author.create('contactLog', { customerId: job.customerId, text }));
  }

  const price = Math.round(priceOf(system) * (job.isBusiness ? 0.97 : 1));
  const deposit = Math.round(price * 0.3);
  book(2, 'income', 'Deposit', deposit, '30% on order');
  book(25, 'expense', 'Permits', 145 + (index % 4) * 20, 'Grid operator’s fee');
  book(40, 'expense', 'Scaffolding', 480 + job.panels * 7.5, 'Gerüstbau Feldberg');
  book(48, 'expense', 'Subcontractor', 390 + job.panels * 14, 'Meter cabinet and AC side');
  book(DAYS_TO_FINISH, 'income', 'Final payment', price - deposit, 'Balance after handover');

  for (const [name, qty] of system.parts.filter(([part]) => catalogue[part].stocked !== false)) {
    const itemId = items[name];
    after(DAYS_TO_DELIVERY - 7, 'mara', (author) =>
      author.create('stockMove', { itemId, delta: qty, reason: 'purchase', note: `Ordered for ${job.name}` }),
    );
    after(DAYS_TO_DELIVERY, crew[0]!, (author) =>
      author.create('stockMove', { itemId, delta: -qty, reason: 'project_use', projectId }),
    );
  }
}
