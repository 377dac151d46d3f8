import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { Sql } from '@/src/infrastructure/database/Database';
import { vaultContext, type Services } from '@/src/infrastructure/vault/Services';
import type { VaultContext } from '@/src/infrastructure/vault/Vault';
import { toProblem, type Problem } from '@/src/shared/problem';

/** A cache of reads; the database is the truth. Each feature injects its own endpoints. */
export const vaultApi = createApi({
  baseQuery: fakeBaseQuery<Problem>(),
  tagTypes: ['Vehicles', 'Documents', 'Maintenance', 'Reports', 'Settings'],
  endpoints: () => ({}),
});

/** Turns a flow into an endpoint's `queryFn`. */
export const running =
  <Argument, Result>(flow: (context: VaultContext, argument: Argument) => Promise<Result>) =>
  async (argument: Argument, { extra }: { extra: unknown }): Promise<{ data: Result } | { error: Problem }> => {
    try {
      const result = await flow(await vaultContext(extra as Services), argument);
      // RTK Query takes undefined for a malformed result.
      return { data: result ?? (null as Result) };
    } catch (error) {
      return { error: toProblem(error) };
    }
  };

/** Turns a repository read into an endpoint's `queryFn`. */
export const reading = <Argument, Result>(read: (sql: Sql, argument: Argument) => Promise<Result>) =>
  running(({ vault }, argument: Argument) => vault.read((sql) => read(sql, argument)));

/** Turns a repository write into an endpoint's `queryFn`, as one transaction. */
export const writing = <Argument, Result>(write: (sql: Sql, argument: Argument, now: Date) => Promise<Result>) =>
  running(({ vault, device }, argument: Argument) => vault.write((sql) => write(sql, argument, device.clock.now())));
