import type { Session } from '@sunrafter/shared/accounts/schemas';
import { Refusal } from '@sunrafter/shared/problems';
import type { Call, HttpClient, Reply } from './HttpClient';

export const isSignedOut = (error: unknown): error is Refusal => error instanceof Refusal && error.status === 401;

/** Calls made as one member. A 401 gets one refresh, shared by all calls that meet it, and one more try. */
export class MemberApi {
  private renewal?: Promise<Session>;

  constructor(
    readonly http: HttpClient,
    public session: Session,
    private readonly renew: () => Promise<Session>,
  ) {}

  async call<T>(call: Call): Promise<Reply<T>> {
    const { token } = this.session;
    try {
      return await this.http.call<T>({ ...call, token });
    } catch (error) {
      if (!isSignedOut(error)) throw error;
    }
    if (this.session.token === token)
      this.session = await (this.renewal ??= this.renew().finally(() => (this.renewal = undefined)));
    return this.http.call<T>({ ...call, token: this.session.token });
  }
}
