import { FREE_ENTITLEMENT, type ActiveEntitlement, type Entitlement } from '@/domain/entitlement';

import type { Database } from './Database';

export function selectEntitlement(database: Database): Entitlement {
  const [row] = database.query<Omit<ActiveEntitlement, 'isPro'>>(
    'SELECT plan, expires_at AS expiresAt FROM entitlement_cache WHERE is_pro = 1',
  );
  return row ? { isPro: true, ...row } : FREE_ENTITLEMENT;
}

export function replaceEntitlement(
  database: Database,
  entitlement: Entitlement,
  checkedAt: number,
): void {
  database.run(
    'REPLACE INTO entitlement_cache (id, is_pro, plan, expires_at, checked_at) VALUES (1, ?, ?, ?, ?)',
    [Number(entitlement.isPro), entitlement.plan, entitlement.expiresAt, checkedAt],
  );
}
