import { prepareDatabase } from '@/data/prepareDatabase';
import type { ResolveTrigger } from '@/domain/resolveSession';
import { SECOND_MS } from '@/domain/time';
import type { LifecycleState, Services, Unsubscribe } from '@/services/Services';

import { ignoreRejection } from './bestEffort';
import { createBreakActions, type BreakActions } from './createBreakActions';
import { createDataActions, type DataActions } from './createDataActions';
import { createProActions, type ProActions } from './createProActions';
import { createSessionActions, type SessionActions } from './createSessionActions';
import { createSessionResolver } from './createSessionResolver';
import { createSubjectActions, type SubjectActions } from './createSubjectActions';
import { createStores, type ActionContext } from './stores';

export type Actions = BreakActions & DataActions & ProActions & SessionActions & SubjectActions;

export interface AppRuntime extends ActionContext {
  actions: Actions;
  /** Starts the tick and the device subscriptions, and returns the function that stops them. */
  startRuntime: () => Unsubscribe;
}

/** Migrates the database and settles an interrupted session. Throws if the database is unusable. */
export function createAppRuntime(services: Services): AppRuntime {
  const { clock, lifecycle, screenLock, billing, files } = services;
  prepareDatabase(services.database, services.createUuid);

  const stores = createStores(services);
  const context = { services, stores };
  const resolver = createSessionResolver(context);
  const actions: Actions = {
    ...createBreakActions(context),
    ...createDataActions(context),
    ...createProActions(context),
    ...createSessionActions(context, resolver),
    ...createSubjectActions(context),
  };
  resolver.recoverSession();
  actions.resolveRunningBreak();

  let tickTimeoutId: ReturnType<typeof setTimeout> | undefined;

  /** Ticks fall on whole seconds of the running countdown, so that the last one falls on its end. */
  function scheduleTick(): void {
    const { phase } = stores.session.getState();
    const { breakEndsAt } = stores.data.getState().settings;
    const endsAt = phase.kind === 'running' ? phase.session.endsAt : breakEndsAt;
    const delayMs = endsAt === null ? 0 : (endsAt - clock.getSample().wallMs) % SECOND_MS;
    clearTimeout(tickTimeoutId);
    tickTimeoutId = setTimeout(() => advanceState('tick'), delayMs > 0 ? delayMs : SECOND_MS);
  }

  function advanceState(trigger: ResolveTrigger): void {
    scheduleTick();
    resolver.resolveRunningSession(trigger);
    actions.resolveRunningBreak();
    stores.clock.setState({ nowMs: clock.getSample().wallMs });
  }

  function handleLifecycleChange(state: LifecycleState): void {
    const isInForeground = state === 'active';
    if (state === 'inactive' || isInForeground === stores.clock.getState().isInForeground) return;
    stores.clock.setState({ isInForeground });
    advanceState(isInForeground ? 'foreground' : 'background');
    if (isInForeground) actions.checkEntitlement();
  }

  function startRuntime(): Unsubscribe {
    const subscriptions = [
      lifecycle.subscribe(handleLifecycleChange),
      screenLock.subscribe(resolver.handleBackgroundEventSettled),
      billing.subscribe(actions.checkEntitlement),
    ];
    // The state can change between the creation of the stores and the subscription.
    handleLifecycleChange(lifecycle.getState());
    scheduleTick();
    actions.checkEntitlement();
    ignoreRejection(files.deleteExportedFiles());
    return () => {
      clearTimeout(tickTimeoutId);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { services, stores, actions, startRuntime };
}
