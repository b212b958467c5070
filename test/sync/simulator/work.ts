import type { EntityName } from '@sunrafter/shared/entities';
import { projectIdFor, standardTaskIdFor } from '@sunrafter/shared/entities/conversion';
import { printedFields } from '@sunrafter/shared/entities/quote';
import { takeSnapshot } from '@sunrafter/shared/entities/quoteSnapshot';
import type { Edit } from '../../../mobile/src/sync/Editor';
import { groupRefused } from '../../../mobile/src/sync/refusedGroups';
import { getWrittenTexts, textsIn, type Typed } from './Witness';
import type { Person, World } from './World';

const weights = {
  addCustomer: 3,
  editCustomer: 8,
  openForm: 3,
  saveForm: 4,
  tag: 3,
  untag: 1,
  log: 2,
  editRequest: 3,
  moveStatus: 2,
  convert: 3,
  addItem: 3,
  tick: 3,
  dropItem: 1,
  moveStock: 4,
  addExpense: 2,
  addQuote: 3,
  editQuote: 3,
  sendQuote: 3,
  decideQuote: 2,
  addRoof: 2,
  editRoof: 4,
  addPhoto: 2,
  remove: 4,
  settleRefusal: 2,
  settleNotice: 2,
};

const byId = ({ id }: { id: string }) => id;
const square = [
  [7.9, 48],
  [7.9001, 48],
  [7.9001, 48.0001],
  [7.9, 48.0001],
];

class NothingToWorkOn extends Error {}

/** One person does one random thing on their device, as a screen would. */
export async function work(world: World, person: Person) {
  const { random, witness } = world;
  const { device } = person;
  const typedNow: Typed[] = [];

  function any<E extends EntityName>(entity: E) {
    const record = random.pickItem(
      device.view.table(entity).sortedBy(entity === 'replacedEdit' ? ({ version }) => version : byId),
    );
    if (!record) throw new NothingToWorkOn();
    return record;
  }
  function type(slot: string, over?: unknown, isFinance = false) {
    const text = `~${slot}${witness.typed.size}~`;
    typedNow.push({
      text,
      slot,
      author: person,
      at: world.now,
      over: textsIn(over)[0],
      isFinance,
      saved: false,
      repeats: 0,
    });
    witness.typed.set(text, typedNow.at(-1)!);
    return text;
  }
  async function save(...edits: Edit[]) {
    world.story.push(
      ...edits.map(
        ({ op, entity, recordId, payload }) =>
          `    ${op} ${entity} ${recordId.slice(0, 4)} ${payload.status ?? ''} ${textsIn(payload)}`,
      ),
    );
    try {
      await device.editor.save(...edits);
      for (const typed of typedNow) typed.saved = true;
    } finally {
      for (const typed of typedNow) typed.saved ||= device.isDead && 'unsure';
    }
  }
  const create = (entity, fields, id?) => device.editor.create(entity, fields, id);
  const update = (entity, fieldsFor, record = any(entity)) =>
    save(device.editor.update(entity, record, fieldsFor(record)));
  const editCustomer = (record) => {
    const fields = random.pickItem([['phone'], ['address'], ['phone', 'address']])!;
    return update(
      'customer',
      () => Object.fromEntries(fields.map((field) => [field, type(field, record[field])])),
      record,
    );
  };
  const linesOver = (old?) => [{ itemId: world.itemId, label: type('line', old, true), qty: 2, unitPrice: 100 }];
  const facesOver = (old?) => [
    { id: type('face', old), polygon: square, tiltDeg: 30, azimuthDeg: 180, heightM: 3, setbackM: 0.3 },
  ];
  const removing = <T>(value: T) => ((person.lastRemovalAt = world.now), value);
  const repeating = (value: unknown) => textsIn(value).forEach((text) => witness.typed.get(text)!.repeats++);

  const actions: Record<keyof typeof weights, () => unknown> = {
    addCustomer() {
      const customer = create('customer', { name: 'Anke Röder', phone: type('phone') });
      return save(customer, create('request', { customerId: customer.recordId, notes: type('notes') }));
    },
    editCustomer: () => editCustomer(any('customer')),
    openForm() {
      const opened = any('customer');
      person.openForm = () => editCustomer(opened);
    },
    saveForm: () => person.openForm?.().finally(() => (person.openForm = undefined)),
    tag: () => update('customer', ({ tags }) => ({ tags: [...tags, type('tag')] })),
    untag: () => update('customer', ({ tags }) => removing({ tags: tags.slice(1) })),
    log: () => save(create('contactLog', { customerId: any('customer').id, text: type('log') })),
    editRequest: () => update('request', ({ notes }) => ({ notes: type('notes', notes) })),
    moveStatus: () =>
      update('request', () => ({ status: random.pickItem(['contacted', 'site_visit', 'quoted', 'lost']) })),
    convert() {
      const requestId = any('request').id;
      const projectId = projectIdFor(requestId);
      return save(
        create('project', { requestId }, projectId),
        create('task', { projectId, title: 'Survey', position: 0 }, standardTaskIdFor(projectId, 0)),
      );
    },
    addItem: () =>
      update('task', ({ checklist }) => ({
        checklist: [...checklist, { id: random.nextUuid(), text: type('item'), done: false }],
      })),
    async tick() {
      const task = any('task');
      const ticked = random.pickItem(task.checklist.filter(({ done }) => !done));
      if (!ticked) return;
      await update(
        'task',
        () => ({ checklist: task.checklist.map((item) => (item === ticked ? { ...item, done: true } : item)) }),
        task,
      );
      world.ticks.push({ taskId: task.id, itemId: ticked.id, author: person });
    },
    dropItem: () => update('task', ({ checklist }) => removing({ checklist: checklist.slice(1) })),
    moveStock() {
      const move = { text: type('move'), delta: random.pickItem([-7, -1, 2, 30])! };
      world.moves.push(move);
      return save(
        create('stockMove', { itemId: world.itemId, delta: move.delta, reason: 'correction', note: move.text }),
      );
    },
    addExpense: () =>
      save(
        create('ledgerEntry', { kind: 'expense', amount: 12.5, date: '2027-03-01', note: type('expense', null, true) }),
      ),
    addQuote: async () =>
      save(
        create('quote', {
          requestId: any('request').id,
          number: await device.editor.nextQuoteNumber(),
          lines: linesOver(),
        }),
      ),
    editQuote: () => update('quote', ({ lines }) => ({ lines: linesOver(lines) })),
    sendQuote() {
      const draft = any('quote');
      const quote = {
        ...draft,
        lines: linesOver(draft.lines),
        snapshot: takeSnapshot(draft, device.view, '2027-03-01', 'en'),
      };
      const printed = Object.fromEntries(printedFields.map((field) => [field, quote[field]]));
      world.sends.push({ quoteId: quote.id, printed });
      const pdf = device.pick(quote.lines[0].label, 'quote.pdf', 'application/pdf');
      return save(
        { ...device.editor.update('quote', draft, {}), payload: { ...printed, status: 'sent' } },
        device.editor.upload(pdf, { quoteId: quote.id }),
      );
    },
    decideQuote: () =>
      update('quote', ({ status }) =>
        status === 'sent' ? { status: random.pickItem(['accepted', 'accepted', 'rejected']) } : {},
      ),
    addRoof: () => save(create('roofDesign', { requestId: any('request').id, lat: 48, lng: 7.9, faces: facesOver() })),
    editRoof: () => update('roofDesign', ({ faces }) => ({ faces: facesOver(faces) })),
    addPhoto() {
      const owner = { requestId: any('request').id };
      const name = type('photo');
      return save(device.editor.upload(device.pick(name, name), owner));
    },
    remove() {
      const entity = random.pickItem([
        'customer',
        'customer',
        'request',
        'project',
        'task',
        'quote',
        'roofDesign',
        'contactLog',
        'fileRecord',
      ] as const)!;
      return save(removing(device.editor.delete(entity, any(entity).id)));
    },
    settleRefusal() {
      const group = random.pickItem(groupRefused(device.refused));
      if (!group) return;
      const changes = [group.cause, ...group.dependents];
      for (const text of changes.flatMap(({ payload }) => getWrittenTexts(payload))) person.dismissed.add(text);
      if (group.cause.op === 'delete' || random.nextBoolean(1 / 2)) return device.editor.discard(changes);
      repeating(removing(changes));
      return device.editor.resend(changes);
    },
    settleNotice() {
      const { id, entity, recordId, mine } = any('replacedEdit');
      const dismissal = device.editor.delete('replacedEdit', id);
      if (random.nextBoolean(1 / 2)) return save(dismissal);
      repeating(mine);
      return save({ entity: entity as EntityName, recordId, op: 'update', payload: mine }, dismissal);
    },
  };

  const action = device.view.table('customer').size ? random.pickWeightedKey(weights) : 'addCustomer';
  world.story.push(`${person.name}: ${action}`);
  try {
    await actions[action]();
  } catch (error) {
    if (!(device.isDead || ['Refusal', 'StorageFull', 'NothingToWorkOn'].includes(error.constructor.name))) throw error;
    world.story.push(`    not saved: ${error.code ?? error.constructor.name}`);
  }
}
