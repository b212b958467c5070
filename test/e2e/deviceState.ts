import type { Page } from '@playwright/test';
import type { Api } from '../support/api';
import type { TestServer } from '../support/server';
import { signIn } from './fixtures';

/** Everything that the app keeps in the browser, files included, as one text. */
export const storedText = (page: Page) =>
  page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const texts = [JSON.stringify(localStorage), JSON.stringify(sessionStorage)];
    for (const { name } of await indexedDB.databases()) {
      const db = await result(indexedDB.open(name!));
      for (const store of db.objectStoreNames) {
        for (const value of await result(db.transaction(store).objectStore(store).getAll()))
          texts.push(value instanceof Blob ? await value.text() : value);
      }
      db.close();
    }
    return texts.join('\n');
  });

/** Moves the server to this moment, and gives the callers tokens that are good there. */
export function setServerTime(server: TestServer, at: string, callers: Api[]) {
  server.clock.offsetMs = Date.parse(at) - Date.now();
  for (const caller of callers) caller.session = server.signIn(caller.member.companyId, caller.member.id).session;
}

/** Signs in on a device whose clock agrees with the server's. */
export async function signInAtServerTime(page: Page, server: TestServer, { member }: Api) {
  await page.clock.setSystemTime(server.clock.now());
  await page.reload();
  await signIn(page, member.email!);
  return page;
}
