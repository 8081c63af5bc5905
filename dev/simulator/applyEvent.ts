import type { SunriseProfile } from '@/domain/profile';
import type { Engine } from '@/engine/engine';
import type { Environment } from '@dev/environment/environment';
import { createScheduleInput } from '@dev/environment/setUpApp';

import type { ScenarioEvent } from './scenario';

/** Starts the event's effect without awaiting it, because a command may need virtual time to finish. */
export function applyEvent(environment: Environment, event: ScenarioEvent): void {
  const { home, phone } = environment;
  switch (event.type) {
    case 'setNextAlarm': {
      const { alarmAt, sourcePackage, sendsBroadcast } = event;
      const alarm = alarmAt === null ? null : { triggerAt: alarmAt, sourcePackage };
      return phone.nextAlarm.publishAlarm(alarm, { sendsBroadcast });
    }
    case 'killProcess':
      return phone.killProcess();
    case 'powerOffPhone':
      return phone.powerOff();
    case 'bootPhone':
      phone.powerOff();
      return phone.powerOn();
    case 'setTimeZone':
      return phone.wallClock.setTimeZone(event.timeZone);
    case 'setLight':
      return home
        .getLight(event.lightId)
        .applyUserChange({ on: event.on, brightness: event.brightness ?? undefined });
    case 'setFault':
      return environment.setFault(event.service, event.fault);
    case 'changeBridgeAddress':
      return home.changeBridgeAddress();
    case 'sendIntent':
      return phone.sendIntent({ action: event.action, extras: event.extras });
    case 'startTestRun':
      return phone.startBackgroundTask((engine) => engine.startTestRun());
    case 'stopRun':
      return phone.startBackgroundTask((engine) => engine.stopAllRuns());
    case 'skipNextRun':
      return phone.startBackgroundTask((engine) => engine.skipNextRun());
    case 'testProfile':
      return phone.startBackgroundTask((engine) => engine.testProfile(getProfile(engine, event.profileId)));
    case 'saveSchedule':
      return phone.startBackgroundTask((engine) =>
        engine.saveSchedule(createScheduleInput(engine, home, event.schedule)),
      );
    case 'deleteSchedule':
      return phone.startBackgroundTask((engine) => engine.deleteSchedule(event.scheduleId));
  }
}

function getProfile(engine: Engine, profileId: string): SunriseProfile {
  const profile = engine.statusStore.getState().profiles.find(({ id }) => id === profileId);
  if (!profile) throw new Error(`Unknown profile: profileId=${profileId}`);
  return profile;
}
