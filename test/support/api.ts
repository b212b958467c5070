import type { Session } from '@sunrafter/shared/accounts/schemas';

/** Calls the server as an outside program would. */
export class Api {
  constructor(
    readonly url: string,
    public session?: Session,
  ) {}

  get member() {
    return this.session!.member;
  }

  /** Any reply, refusals included. */
  async call(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.session && { authorization: `Bearer ${this.session.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: hasJson ? JSON.parse(bytes.toString()) : bytes };
  }

  get = (path: string) => this.succeed('GET', path);
  post = (path: string, body?: unknown) => this.succeed('POST', path, body);
  patch = (path: string, body: unknown) => this.succeed('PATCH', path, body);
  delete = (path: string) => this.succeed('DELETE', path);

  /** Every record of a list, over all its pages. */
  async list(path: string) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await this.get(`${path}?limit=1000&cursor=${cursor}`);
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  /** Needed after the test clock has moved past the token's hour. */
  async refresh() {
    this.session = await this.post('/auth/refresh', { refreshToken: this.session!.refreshToken });
  }

  private async succeed(method: string, path: string, body?: unknown) {
    const reply = await this.call(method, path, body);
    if (reply.status >= 400) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }
}

export function fileForm(
  fields: Record<string, string>,
  bytes: Uint8Array | string,
  name = 'note.txt',
  type = 'text/plain',
) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  form.append('file', new Blob([bytes as BlobPart], { type }), name);
  return form;
}
