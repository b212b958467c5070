import type { Invite } from '@sunrafter/shared/accounts/schemas';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Call } from '../../api/HttpClient';
import { useTable } from '../../hooks/useRecords';
import { useEngine } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';

export interface Invites {
  /** Absent until they have loaded. */
  items?: (Invite & { isExpired: boolean })[];
  error?: unknown;
  reload(): Promise<void>;
  send(invitee: Pick<Invite, 'email' | 'role'>): Promise<void>;
  resend(id: string): Promise<void>;
  revoke(id: string): Promise<void>;
}

/** The company's open invites. They live on the server alone, so all of this needs a connection. */
export function useInvites(): Invites {
  const { api } = useEngine();
  const members = useTable('member');
  const isOffline = useAppSelector(({ sync }) => sync.status.isOffline);
  const [loaded, setLoaded] = useState<Pick<Invites, 'items' | 'error'>>({});
  const latestLoad = useRef(0);

  const reload = useCallback(async () => {
    const load = ++latestLoad.current;
    const outcome = await api.call<{ items: Invite[] }>({ url: '/auth/invites' }).then(
      ({ body }) => ({
        items: body.items.map((invite) => ({ ...invite, isExpired: Date.parse(invite.expiresAt) <= api.http.now() })),
      }),
      (error: unknown) => ({ error }),
    );
    if (load === latestLoad.current) setLoaded(outcome);
  }, [api]);

  // A change of members may be an invite that was taken up.
  useEffect(() => void (isOffline || reload()), [reload, members, isOffline]);

  const change = (call: Call): Promise<void> => api.call(call).then(reload);
  return {
    ...loaded,
    reload,
    send: (data) => change({ method: 'post', url: '/auth/invite', data }),
    resend: (id) => change({ method: 'post', url: `/auth/invites/${id}/resend` }),
    revoke: (id) => change({ method: 'delete', url: `/auth/invites/${id}` }),
  };
}
