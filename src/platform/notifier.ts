export type ServiceAction = { type: 'skip'; occurrenceKey: string } | { type: 'stop' };

export interface ServiceNotification {
  text: string;
  action: ServiceAction | null;
}

/** The screen that a press on a notification opens. */
export type NotificationDestination =
  { screen: 'home' | 'lights' | 'schedules' } | { screen: 'runDetail'; runId: string };

export type AlertKind = 'failure' | 'readiness';

export interface AlertNotification {
  kind: AlertKind;
  title: string;
  text: string;
  destination: NotificationDestination;
}

/** Every notification is silent. */
export interface Notifier {
  /** Starts or updates the foreground service. Rejects if Android refuses the start. */
  showServiceNotification(notification: ServiceNotification): Promise<void>;
  /** Replaces the previous alert of the same `kind`. */
  showAlert(alert: AlertNotification): Promise<void>;
  cancelAlert(kind: AlertKind): Promise<void>;
}

export interface NotificationPresses {
  /** Returns a function that unsubscribes. A press from before the subscription is delivered once. */
  addPressListener(listener: (destination: NotificationDestination) => void): () => void;
}
