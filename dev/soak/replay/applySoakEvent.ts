import type { Engine } from '@/engine/engine';
import type { Environment } from '@dev/environment/environment';
import { applyEvent } from '@dev/simulator/applyEvent';

import type { ClockApp } from './clockApp';
import type { IoFaults } from './ioFaults';
import type { Fault, SoakEvent, SoakScenario } from '../scenario/soakScenario';

export interface Replay {
  scenario: SoakScenario;
  environment: Environment;
  clockApp: ClockApp;
  ioFaults: IoFaults;
}

async function undoSkip(engine: Engine): Promise<void> {
  const skippedRun = engine.statusStore.getState().upcomingRuns.find((run) => run.skipped);
  if (skippedRun) await engine.undoSkip(skippedRun.occurrenceKey);
}

async function setScheduleEnabled(engine: Engine, scheduleId: string, enabled: boolean): Promise<void> {
  const isListed = engine.statusStore.getState().schedules.some(({ id }) => id === scheduleId);
  if (isListed) await engine.setScheduleEnabled(scheduleId, enabled);
}

export function applySoakEvent({ environment, clockApp, ioFaults }: Replay, event: SoakEvent): void {
  const { phone } = environment;
  switch (event.type) {
    case 'setAlarm':
      return clockApp.setAlarm(event, event.sendsBroadcast);
    case 'removeAlarm':
      return clockApp.removeAlarm(event.alarmId, event.sendsBroadcast);
    case 'setReminder':
      return clockApp.setReminder(event.triggerAt);
    case 'shiftClock':
      return phone.wallClock.setCurrentTime(phone.wallClock.getCurrentTime() + event.shiftMs);
    case 'killProcess':
      return ioFaults.killProcess('between calls');
    case 'killAtIoCall':
      return ioFaults.scheduleKill(event);
    case 'saveProfile':
      return phone.startBackgroundTask((engine) => engine.saveProfile(event.profile));
    case 'setFollowEnabled':
      return phone.startBackgroundTask((engine) => engine.updateFollow({ enabled: event.enabled }));
    case 'setScheduleEnabled':
      return phone.startBackgroundTask((engine) =>
        setScheduleEnabled(engine, event.scheduleId, event.enabled),
      );
    case 'undoSkip':
      return phone.startBackgroundTask(undoSkip);
    default:
      return applyEvent(environment, event);
  }
}

export function setFaultActive(replay: Replay, fault: Fault, isActive: boolean): void {
  const { scenario, environment, clockApp, ioFaults } = replay;
  const { home, network, phone } = environment;
  switch (fault.type) {
    case 'service':
      return environment.setFault(fault.service, isActive ? fault.fault : 'none');
    case 'offline':
      return network.setOnline(!isActive);
    case 'slowNetwork':
      network.latencyMs = isActive ? fault.latencyMs : scenario.latencyMs;
      return;
    case 'lostResponses':
      ioFaults.responseLossInterval = isActive ? fault.interval : Infinity;
      return;
    case 'lightUnreachable':
      home.getLight(fault.lightId).reachable = !isActive;
      return;
    case 'lateWakeUps':
      phone.exactAlarms.deliveryDelayMs = isActive ? fault.delayMs : 0;
      return;
    case 'failingWrites':
      ioFaults.writeFailureInterval = isActive ? fault.interval : Infinity;
      return;
    case 'poweredOff':
      if (isActive) {
        ioFaults.killProcess('at power-off');
        return phone.powerOff();
      }
      if (fault.republishDelayMs > 0) clockApp.republishAfterDelay(fault.republishDelayMs);
      return phone.powerOn();
  }
}
