import assert from 'node:assert/strict';
import type { Api } from '../../support/api';
import { recordsFor, recordsOn } from '../support';
import { getWrittenTexts, textsIn, type Typed } from './Witness';
import { UNIT_COST, type Person, type World } from './World';

function unsettledOf({ device }: Person) {
  const { account } = device.store.getState();
  return account.phase === 'signedOut' ? (account.ending?.unsent ?? []) : device.refused;
}

const holds = (changes, text: string) => changes.some(({ payload }) => getWrittenTexts(payload).includes(text));
const isRefused = ({ text, author }: Typed) =>
  author.dismissed.has(text) ||
  holds(
    unsettledOf(author).filter(({ error }) => error),
    text,
  );

/** At every moment, a saved stock move shows on its author's device, once. */
export function checkOwnMovesShow(world: World, person: Person, shown: string[]) {
  if (!person.device.view.get('stockItem', world.itemId)) return;
  for (const typed of world.moves.map(({ text }) => world.witness.typed.get(text)!)) {
    const mustShow =
      typed.author === person &&
      typed.saved === true &&
      !isRefused(typed) &&
      holds(person.device.state.queue, typed.text);
    if (mustShow) assert.equal(shown.filter((text) => text === typed.text).length, 1, `${typed.text} must show once`);
  }
}

/** Every saved text was applied once, or replaced, or refused; and its author knows of the last two. */
export async function checkNothingLost(world: World) {
  const { typed, log, restoredTexts } = world.witness;
  const isTold = ({ text, author }: Typed) => log.told.includes(author.api.member.id + text);
  const isOrderly = !world.hasWrongClocks && !world.hasRestored;

  for (const each of typed.values()) {
    const { text, saved, repeats, author } = each;
    const landings = log.landed.filter((landed) => landed === text).length;
    assert(landings <= (saved ? 1 + repeats : 0), `${text} was applied ${landings} times`);
    assert(!landings || repeats || !isRefused(each), `${text} was both applied and refused`);
    if (saved !== true || landings || isRefused(each) || isTold(each)) continue;
    assert(!world.memberOf(author).active && (await author.device.disk.dump()).includes(text), `${text} was lost`);
  }

  for (const { text, by, successor } of log.displaced) {
    if (restoredTexts.has(text)) continue;
    const [old, next] = [typed.get(text)!, typed.get(successor!)];
    const seenBy = next?.repeats ? Infinity : by.lastRemovalAt;
    const wasSeen =
      old.author === by ||
      (next && !next.repeats
        ? next.over === text || by.firstSeen.get(text)! <= next.at
        : by.firstSeen.get(text)! <= seenBy);
    assert(wasSeen || isTold(old), `${by.name} replaced or deleted ${text} unseen, and its author was not told`);
    assert(wasSeen || next || old.slot === 'item', `${by.name} deleted ${text} unseen`);
    if (next && !wasSeen && isOrderly && !next.repeats && next.slot !== 'line')
      assert(next.at >= old.at, `${successor} beat the later ${text}`);
  }
}

export async function checkBusinessRules(world: World, admin: Api, records) {
  const { landed } = world.witness.log;
  const qty = world.moves.filter(({ text }) => landed.includes(text)).reduce((sum, { delta }) => sum + delta, 0);
  assert.equal((await admin.get(`/stock-items/${world.itemId}`)).qty, qty, 'stock is the sum of its moves');

  const all = (entity: string) => Object.values<any>(records[entity]);
  for (const { id, status, projectId } of all('request')) {
    const projectIds = all('project')
      .filter(({ requestId }) => requestId === id)
      .map((project) => project.id);
    assert.deepEqual(
      projectIds,
      status === 'won' ? [projectId] : [],
      'a request is won exactly when it has its one project',
    );
    for (const child of ['quote', 'roofDesign', 'fileRecord']
      .flatMap(all)
      .filter(({ requestId }) => requestId === id)) {
      assert.equal(child.projectId, projectId, 'a request’s work belongs to its project');
    }
  }
  for (const { taskId, itemId } of world.hasRestored
    ? []
    : world.ticks.filter(({ author }) => world.memberOf(author).active && !author.dismissed.size)) {
    const item = records.task[taskId]?.checklist.find(({ id }) => id === itemId);
    assert(!item || item.done || world.witness.typed.get(item.text)!.repeats, 'a tick was lost');
  }
  for (const quote of all('quote').filter(({ status }) => status !== 'draft')) {
    const send = world.sends.find(({ printed }) => textsIn(printed).includes(quote.lines[0].label));
    assert.deepEqual(
      quote,
      { ...quote, ...JSON.parse(JSON.stringify(send?.printed ?? { lines: 'never sent' })) },
      'a sent quote is what was printed',
    );
    if (quote.pdfFileId)
      assert.equal(
        String(await admin.get(`/files/${quote.pdfFileId}`)),
        quote.lines[0].label,
        'the linked PDF is the one sent',
      );
    if (quote.status === 'accepted' && quote.projectId) assert.equal(records.project[quote.projectId].parts.length, 1);
  }
  for (const { id, name } of all('fileRecord').filter(({ quoteId }) => !quoteId))
    assert.equal(String(await admin.get(`/files/${id}`)), name);
  const clash = world.people.flatMap(unsettledOf).find(({ error }) => error?.code === 'quote_number_taken');
  assert.equal(clash, undefined, 'quote numbers are unique');
}

/** Returns the texts in the device's unacknowledged changes, including the contents of their files. */
async function getUnsentTexts({ device: { disk } }: Person) {
  const changes = disk.keys('queue').map((key) => JSON.parse(disk.values.get(key)!));
  const unsentChanges = changes.filter(({ ack }) => !ack);
  const unsentFiles = [...disk.files].filter(([key]) => unsentChanges.some(({ id }) => key.includes(id)));
  const fileContents = await Promise.all(unsentFiles.map(([, blob]) => blob.text()));
  return new Set(textsIn([unsentChanges, fileContents]));
}

/** A device ends on the server's view for its role, and holds nothing that it should not. */
export async function checkDevice(world: World, person: Person) {
  const { device, api, name } = person;
  const { role, active } = world.memberOf(person);
  const ownUnsent = await getUnsentTexts(person);
  const dump = await device.disk.dump();
  if (!active || role === 'project') {
    const forbidden = textsIn(dump).filter(
      (text) => !ownUnsent.has(text) && (!active || world.witness.typed.get(text)!.isFinance),
    );
    assert.deepEqual(
      [forbidden, dump.includes(String(UNIT_COST))],
      [[], false],
      `${name}’s storage holds what it must not`,
    );
  }
  if (active)
    assert.deepEqual(
      recordsOn(device),
      await recordsFor(world.server.signIn(world.companyId, api.member.id)),
      `${name} has not converged`,
    );
}
