import {
  NO_FOLLOW_UPS,
  quotaSchema,
  type Premium,
  type Quota,
  type Receipt,
} from '@algebra-photo-solver/api';
import { z } from 'zod';
import { create } from 'zustand';
import { useNow } from '../components/useNow';
import { backend, BackendError, failedWith } from '../services/backend';
import { secretStorage } from '../services/storage';
import { afterSolve, freeCorrections, planAt, quotaAt, type Plan } from '../utils/plan';
import { useHistory } from './history';
import type { Job } from './jobs';
import { migration, storedValue } from './persistence';
import { useSettings } from './settings';

const identitySchema = z.object({ userId: z.string(), token: z.string(), createdAt: z.iso.datetime() });
type Identity = z.infer<typeof identitySchema>;

const storedIdentity = storedValue({ key: 'identity', version: 1, schema: identitySchema }, secretStorage);
const storedQuota = storedValue({
  key: 'quota',
  version: 2,
  schema: quotaSchema,
  migrations: { 1: migration({}, () => ({ followUps: NO_FOLLOW_UPS })) },
});
/** The tokens of forgotten identities whose deletion the server has not yet confirmed. */
const storedDeletions = storedValue(
  { key: 'deletions', version: 1, schema: z.array(z.string()) },
  secretStorage,
);

interface AccountStore {
  identity: Identity | null;
  /** The server's last word. Read it through `usePlan` or `currentPlan`, which know the time. */
  quota: Quota | null;
  load(): Promise<void>;
  /** Makes a backend call with the token. A missing identity is made first, and one unknown to the server is replaced, once. */
  withToken<Reply>(call: (token: string) => Promise<Reply>): Promise<Reply>;
  /** Never rejects: without an answer it gives null, and the last word stands. */
  refreshQuota(): Promise<Quota | null>;
  /** Counts an answered job at once, ahead of the server's next word. */
  countSolve(job: Job): void;
  /** Has the server verify a store receipt, and applies the result. Rejects with a `BackendError`. */
  verifyReceipt(receipt: Receipt): Promise<Premium>;
  /** Forgets the identity on this device. Follow it with `finishDeletions`. */
  forget(): Promise<void>;
  /** Asks the server to delete forgotten identities, and says whether none is left. Also runs at each launch. */
  finishDeletions(): Promise<boolean>;
}

let creatingIdentity: Promise<Identity> | null = null;
/** Counts changes to the quota, so that a slow reply cannot undo a newer one. */
let quotaChanges = 0;

export const useAccount = create<AccountStore>((set, get) => {
  function setQuota(quota: Quota): void {
    quotaChanges += 1;
    set({ quota });
    // Only a cache: the server is asked again at the next launch.
    storedQuota.write(quota).catch(() => undefined);
  }

  async function createIdentity(): Promise<Identity> {
    const identity = { ...(await backend.createIdentity()), createdAt: new Date().toISOString() };
    if (!useSettings.getState().onboarded) {
      // Everything was deleted while this was on its way.
      await queueDeletion(identity);
      throw new BackendError('no_consent');
    }
    set({ identity });
    // On a full disk the identity still serves this launch.
    await storedIdentity.write(identity).catch(() => undefined);
    return identity;
  }

  async function token(): Promise<string> {
    const { identity } = get();
    if (identity) return identity.token;
    if (!useSettings.getState().onboarded) throw new BackendError('no_consent');
    creatingIdentity ??= createIdentity().finally(() => (creatingIdentity = null));
    return (await creatingIdentity).token;
  }

  return {
    identity: null,
    quota: null,
    async load() {
      const [identity, quota] = await Promise.all([storedIdentity.read(), storedQuota.read()]);
      set({ identity, quota });
    },
    async withToken(call) {
      const first = await token();
      try {
        return await call(first);
      } catch (error) {
        if (!failedWith(error, 'unknown_token')) throw error;
        if (get().identity?.token === first) set({ identity: null });
        return call(await token());
      }
    },
    async refreshQuota() {
      const asked = (quotaChanges += 1);
      const quota = await get()
        .withToken(backend.quota)
        .catch(() => null);
      if (quota && asked === quotaChanges) setQuota(quota);
      return quota;
    },
    countSolve: (job) => setQuota(afterSolve(quotaAt(get().quota, Date.now()), job, Date.now())),
    async verifyReceipt(receipt) {
      const premium = await get().withToken((bearer) => backend.verifyReceipt(bearer, receipt));
      setQuota({ ...quotaAt(get().quota, Date.now()), ...premium });
      return premium;
    },
    async forget() {
      const { identity } = get();
      quotaChanges += 1;
      set({ identity: null, quota: null });
      if (identity) await queueDeletion(identity);
      await Promise.all([storedIdentity.remove(), storedQuota.remove()]);
    },
    async finishDeletions() {
      const tokens = (await storedDeletions.read()) ?? [];
      const confirmed = await Promise.all(tokens.map(deleteOnServer));
      const done = tokens.filter((_, index) => confirmed[index]);
      const left = ((await storedDeletions.read()) ?? []).filter((waiting) => !done.includes(waiting));
      if (done.length > 0) await (left.length > 0 ? storedDeletions.write(left) : storedDeletions.remove());
      return left.length === 0;
    },
  };
});

async function queueDeletion({ token }: Identity): Promise<void> {
  await storedDeletions.write([...((await storedDeletions.read()) ?? []), token]);
}

function deleteOnServer(token: string): Promise<boolean> {
  return backend.deleteIdentity(token).then(
    () => true,
    (error: unknown) => failedWith(error, 'unknown_token'),
  );
}

export function currentPlan(): Plan {
  return planAt(useAccount.getState().quota, Date.now());
}

/** The plan as it stands, which changes by itself when premium expires or a new day begins. */
export function usePlan(): Plan {
  const quota = useAccount((state) => state.quota);
  return planAt(quota, useNow());
}

export function useFreeCorrections(solveId: string | undefined): Plan['corrections'] {
  const plan = usePlan();
  const solve = useHistory(({ solves }) => solves.find(({ id }) => id === solveId));
  return solve ? freeCorrections(plan, solve) : null;
}
