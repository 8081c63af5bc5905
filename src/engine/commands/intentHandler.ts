import { dequal } from 'dequal';

import { findClash, getLightHolds } from '@/domain/clashes';
import { getById } from '@/domain/collections';
import { DURATION_EXTRA, durationExtraSchema, INTENT_ACTIONS, type IncomingIntent } from '@/domain/intents';
import { SECOND_MS } from '@/domain/localTime';
import type { RunIdentity } from '@/domain/runLog';
import { STEP_INTERVAL_MS } from '@/domain/timeline';

import type { RunCommands } from '../engine';
import type { EngineContext } from '../engineContext';
import { createIntentRequest } from './immediateRuns';
import { applyRunCommand } from './stateChanges';
import { logLostClash, startRun } from '../runs/startRuns';

/** Intents of one kind that follow each other within this time are a burst, and only the first one counts. */
const BURST_GAP_MS = 2 * SECOND_MS;

type IntentKind = 'start' | 'skip' | 'rejected';

/** Any app can send intents, so no sequence of them may flood the history or the diagnostic log. */
export class IntentHandler {
  private readonly lastReceivedAt = new Map<IntentKind, number>();
  private loggedClashWinner: RunIdentity | null = null;

  constructor(
    private readonly context: EngineContext,
    private readonly runCommands: RunCommands,
  ) {}

  async handleIntent({ action, extras }: IncomingIntent): Promise<void> {
    if (!this.context.store.state.settings.intentsEnabled) return this.rejectIntent('intentsEnabled=false');
    // A late wake-up may have left a run overdue, and the intent must see it as started.
    await this.context.reconcileRuns();
    switch (action) {
      case INTENT_ACTIONS.start:
        return this.handleStart(extras[DURATION_EXTRA]);
      case INTENT_ACTIONS.cancel:
        return this.runCommands.stopAllRuns();
      case INTENT_ACTIONS.skip:
        return this.handleSkip();
      default:
        return this.rejectIntent(`unknown action=${action}`);
    }
  }

  private async handleStart(durationExtra: unknown): Promise<void> {
    const duration = durationExtraSchema.safeParse(durationExtra);
    if (!duration.success) {
      return this.rejectIntent(
        `${DURATION_EXTRA}=${JSON.stringify(durationExtra)}, expected a number from 0 to 90`,
      );
    }
    if (this.continuesBurst('start')) return;
    await this.startIntentRun(duration.data);
  }

  private async handleSkip(): Promise<void> {
    if (this.continuesBurst('skip')) return;
    await this.runCommands.skipNextRun();
  }

  private startIntentRun(durationMin: number | undefined): Promise<void> {
    const { dependencies, store } = this.context;
    return applyRunCommand(this.context, (draft) => {
      const { state } = store;
      const now = dependencies.clock.getCurrentTime();
      const profile = getById(state.profiles, state.follow.profileId);
      const request = createIntentRequest(
        state,
        { ...profile, durationMin: durationMin ?? profile.durationMin },
        now,
      );
      const options = { id: dependencies.createId(), now, stepIntervalMs: STEP_INTERVAL_MS };

      const clash = findClash(getLightHolds(state.openRuns), request.lights, now);
      if (!clash) startRun(draft, request, options);
      else if (!dequal(clash.winner, this.loggedClashWinner)) logLostClash(draft, request, clash, options);
      this.loggedClashWinner = clash?.winner ?? null;
    });
  }

  private rejectIntent(cause: string): void {
    if (!this.continuesBurst('rejected'))
      this.context.logger.logMessage('warning', `Intent rejected: ${cause}`);
  }

  private continuesBurst(kind: IntentKind): boolean {
    const now = this.context.dependencies.clock.getCurrentTime();
    const previousAt = this.lastReceivedAt.get(kind) ?? -Infinity;
    this.lastReceivedAt.set(kind, now);
    return Math.abs(now - previousAt) < BURST_GAP_MS;
  }
}
