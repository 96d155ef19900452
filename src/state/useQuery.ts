import { useStore } from 'zustand';

import type { Database } from '@/data/Database';

import { useRuntime } from './runtimeContext';

type Query<Result> = (database: Database) => Result;

/** React Compiler memoizes a call by its arguments, so `dataVersion` is one although it is unread. */
function runQuery<Result>(query: Query<Result>, database: Database, _dataVersion: number): Result {
  return query(database);
}

/** Reads SQLite synchronously, and again after each write or when `query` changes. */
export function useQuery<Result>(query: Query<Result>): Result {
  const { services, stores } = useRuntime();
  const dataVersion = useStore(stores.data, (state) => state.dataVersion);
  return runQuery(query, services.database, dataVersion);
}
