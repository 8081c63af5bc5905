import { listFinalCommands } from '@/domain/autoOff';
import { findById } from '@/domain/collections';
import type { LightCommand } from '@/domain/light';
import type { OpenRun, RunConnection } from '@/domain/openRun';
import { listDueLights, listFirstCommands, listStepCommands, needsReading } from '@/domain/steps';
import { ConnectionError, hasErrorKind } from '@/services/connectionError';
import type { LightDriver } from '@/services/lightDriver';

import type { EngineContext } from '../engineContext';
import {
  recordAcceptedCommands,
  recordFailure,
  recordInitialReadings,
  recordManualChanges,
  recordSuccess,
  recordUnauthorized,
  retryImmediately,
  type AttemptScope,
  type Readings,
} from './attemptResults';
import { addLightEvent } from './runEvents';

type ListCommands = (run: OpenRun, connectionId: string, now: number) => LightCommand[];

/**
 * One turn of a run on one connection. The state can change during any request, so each part reads the run again
 * and stores its result before the next begins.
 */
export class RunAttempt {
  private readonly connectionId: string;
  private readonly stage: RunConnection['stage'];
  private readonly startedAt: number;
  private readonly refusedLightIds = new Set<string>();
  private sentRequest = false;

  constructor(
    private readonly context: EngineContext,
    private readonly runId: string,
    connection: RunConnection,
  ) {
    this.connectionId = connection.id;
    this.stage = connection.stage;
    this.startedAt = this.getCurrentTime();
  }

  /** Sends the read and commands that are due, and schedules the next attempt. */
  async sendDueCommands(): Promise<void> {
    const { connectionPool, store } = this.context;
    const usedConnection = findById(store.state.connections, this.connectionId);
    try {
      await (this.stage === 'final' ? this.sendFinalCommands() : this.sendStep());
      if (this.getCurrentRun()) await this.commitResult((scope) => recordSuccess(scope, this.sentRequest));
    } catch (error) {
      await this.commitError(error);
      // The lookup takes seconds, and a failure notification must not wait for it.
      await this.context.reconcileRuns();
      if (await connectionPool.updateBridgeAddress(usedConnection, error))
        await this.commitResult(retryImmediately);
    }
  }

  /** Reads the lights while the run awaits auto-off. */
  async pollLights(): Promise<void> {
    await this.readManualChanges().catch((error: unknown) => this.commitError(error));
  }

  private async sendStep(): Promise<void> {
    const run = this.getCurrentRun();
    const dueLights = run ? listDueLights(run, this.connectionId, this.startedAt) : [];
    if (dueLights.some(needsReading)) {
      const readings = await (await this.getDriver()).readLights();
      if (this.getCurrentRun()) await this.commitResult((scope) => recordInitialReadings(scope, readings));
    }
    await this.sendCommands(listFirstCommands);
    await this.sendCommands(listStepCommands);
    await this.checkRefusals(dueLights.length);
  }

  private async sendFinalCommands(): Promise<void> {
    if (this.getCurrentRun()?.trigger !== 'test') await this.readManualChanges();
    await this.checkRefusals(await this.sendCommands(listFinalCommands));
  }

  /** A failed read is ignored, unless it is unauthorized. */
  private async readManualChanges(): Promise<void> {
    const run = this.getCurrentRun();
    if (!run || listDueLights(run, this.connectionId, this.startedAt).length === 0) return;
    let readings: Readings = new Map();
    try {
      readings = await (await this.getDriver()).readLights();
    } catch (error) {
      if (hasErrorKind(error, 'unauthorized')) throw error;
      this.context.logger.logError(`Reading the lights of connectionId=${this.connectionId}`, error);
    }
    await this.commitResult((scope) => recordManualChanges(scope, readings));
  }

  /** Returns the number of commands that were due. */
  private async sendCommands(listCommands: ListCommands): Promise<number> {
    const run = this.getCurrentRun();
    const commands = run ? listCommands(run, this.connectionId, this.getCurrentTime()) : [];
    if (commands.length === 0) return 0;

    const acceptedCommands: LightCommand[] = [];
    try {
      await (
        await this.getDriver()
      ).sendCommands(commands, {
        isCurrent: ({ light }) => this.controlsLight(light.id),
        onAccepted: (command) => acceptedCommands.push(command),
      });
    } finally {
      await this.commitResult((scope) => recordAcceptedCommands(scope, acceptedCommands));
    }
    for (const command of commands) {
      const { id } = command.light;
      if (!acceptedCommands.includes(command) && this.controlsLight(id)) this.refusedLightIds.add(id);
    }
    return commands.length;
  }

  /** Throws if all `lightCount` lights refused a command. Single lights that refused are only logged. */
  private async checkRefusals(lightCount: number): Promise<void> {
    const { refusedLightIds } = this;
    if (refusedLightIds.size === 0) return;
    await this.commitResult(({ run, now }) => {
      const refusedLights = run.lights.filter(({ id }) => refusedLightIds.has(id));
      addLightEvent(run, 'notResponding', refusedLights, now);
    });
    if (refusedLightIds.size >= lightCount) {
      throw new ConnectionError('badResponse', `No light accepted its command: lightCount=${lightCount}`);
    }
  }

  private async commitError(error: unknown): Promise<void> {
    const { logger } = this.context;
    logger.logError(`Commanding the lights of connectionId=${this.connectionId}`, error);
    if (!this.getCurrentRun()) return;
    const message = logger.formatError(error);
    await this.commitResult((scope) => {
      if (hasErrorKind(error, 'unauthorized')) recordUnauthorized(scope, message);
      else recordFailure(scope, message, error instanceof ConnectionError ? error.retryAt : null);
    });
  }

  private commitResult(recordResult: (scope: AttemptScope) => void): Promise<void> {
    return this.context.store.commitProgress((draft) => {
      const run = findById(draft.openRuns, this.runId);
      const connection = run && findById(run.connections, this.connectionId);
      if (connection)
        recordResult({ draft, run, connection, startedAt: this.startedAt, now: this.getCurrentTime() });
    });
  }

  /** Returns undefined once the run no longer needs this attempt. */
  private getCurrentRun(): OpenRun | undefined {
    const run = findById(this.context.store.state.openRuns, this.runId);
    if (!run || findById(run.connections, this.connectionId)?.stage !== this.stage) return undefined;
    const haveStepsEnded =
      run.cancelledAt !== null || this.getCurrentTime() >= (run.timeline.autoOffAt ?? Infinity);
    return this.stage === 'steps' && haveStepsEnded ? undefined : run;
  }

  private controlsLight(lightId: string): boolean {
    const run = this.getCurrentRun();
    return run !== undefined && findById(run.lights, lightId)?.status !== 'takenOver';
  }

  private getDriver(): Promise<LightDriver> {
    this.sentRequest = true;
    return this.context.connectionPool.getDriver(this.connectionId);
  }

  private getCurrentTime(): number {
    return this.context.dependencies.clock.getCurrentTime();
  }
}
