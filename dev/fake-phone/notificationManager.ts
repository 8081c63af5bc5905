import type {
  AlertKind,
  AlertNotification,
  NotificationDestination,
  ServiceNotification,
} from '@/platform/notifier';

import type { NotificationRecord } from './phoneRecords';
import type { VirtualClock } from './virtualClock';

/** The notifications that are currently displayed. */
export class NotificationManager {
  serviceNotification: ServiceNotification | null = null;
  readonly alerts = new Map<AlertKind, AlertNotification>();
  /** If true, the foreground service cannot start. A running one can still be updated. */
  refusesServiceStart = false;

  constructor(
    private readonly clock: VirtualClock,
    private readonly records: NotificationRecord[],
  ) {}

  showServiceNotification = (notification: ServiceNotification): void => {
    if (!this.serviceNotification && this.refusesServiceStart) {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    if (notification.text !== this.serviceNotification?.text) this.addRecord('service', notification.text);
    this.serviceNotification = notification;
  };

  showAlert = (alert: AlertNotification): void => {
    this.addRecord(alert.kind, alert.text);
    this.alerts.set(alert.kind, alert);
  };

  cancelAlert = (kind: AlertKind): void => {
    this.alerts.delete(kind);
  };

  /** Returns the screen that a press opens. A pressed alert is dismissed. */
  consumePress(kind: NotificationRecord['kind']): NotificationDestination {
    if (kind === 'service') return { screen: 'home' };
    const alert = this.alerts.get(kind);
    if (!alert) throw new Error(`No alert is displayed: kind=${kind}`);
    this.cancelAlert(kind);
    return alert.destination;
  }

  private addRecord(kind: NotificationRecord['kind'], text: string): void {
    this.records.push({ timestamp: this.clock.getCurrentTime(), kind, text });
  }
}
