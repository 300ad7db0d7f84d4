import type { DeviceAlert } from '../../src/api/schema';
import type {
  NotificationPermission,
  NotificationSubject,
  NotificationText,
  PushGateway,
  ReminderNotification,
} from '../../src/gateways/pushGateway';

/** Keeps notifications in memory, and records each call that changes them. */
export class FakePushGateway implements PushGateway {
  readonly calls: { method: keyof PushGateway; argument?: unknown }[] = [];
  scheduled: ReminderNotification[] = [];
  presented: (NotificationText & { alert: DeviceAlert })[] = [];
  token: string | undefined;
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission = 'granted';
  /** The notification whose tap launched the app. */
  launchSubject: NotificationSubject | undefined;
  private backgroundCheck: ((token: string) => Promise<void>) | undefined;
  private readonly alertHandlers = new Set<(alert: DeviceAlert) => void>();
  private readonly tapHandlers = new Set<(subject: NotificationSubject) => void>();

  constructor(public permission: NotificationPermission = 'granted') {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.calls.push({ method: 'requestPermission' });
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async openSystemSettings(): Promise<void> {
    this.calls.push({ method: 'openSystemSettings' });
  }

  async setChannelNames(names: object): Promise<void> {
    this.calls.push({ method: 'setChannelNames', argument: names });
  }

  async register(token: string): Promise<void> {
    this.calls.push({ method: 'register', argument: token });
    this.token = token;
  }

  async unregister(): Promise<void> {
    this.calls.push({ method: 'unregister' });
    this.token = undefined;
    this.launchSubject = undefined;
    this.scheduled = [];
    this.presented = [];
  }

  defineBackgroundCheck(check: (token: string) => Promise<void>): void {
    this.backgroundCheck = check;
  }

  async schedule(reminder: ReminderNotification): Promise<void> {
    this.calls.push({ method: 'schedule', argument: reminder });
    this.scheduled = [...this.scheduled.filter(({ id }) => id !== reminder.id), reminder];
  }

  async cancelAllExcept(ids: string[]): Promise<void> {
    this.calls.push({ method: 'cancelAllExcept', argument: ids });
    this.scheduled = this.scheduled.filter(({ id }) => ids.includes(id));
  }

  async presentAlert(alert: DeviceAlert, text: NotificationText): Promise<void> {
    this.calls.push({ method: 'presentAlert', argument: alert });
    if (this.permission === 'granted') this.presented.push({ ...text, alert });
    this.alertHandlers.forEach((handler) => handler(alert));
  }

  onAlert(handler: (alert: DeviceAlert) => void): () => void {
    this.alertHandlers.add(handler);
    return () => void this.alertHandlers.delete(handler);
  }

  onTap(handler: (subject: NotificationSubject) => void): () => void {
    if (this.launchSubject) handler(this.launchSubject);
    this.launchSubject = undefined;
    this.tapHandlers.add(handler);
    return () => void this.tapHandlers.delete(handler);
  }

  async runBackgroundCheck(): Promise<void> {
    if (this.token) await this.backgroundCheck?.(this.token);
  }

  emitTap(subject: NotificationSubject): void {
    this.tapHandlers.forEach((handler) => handler(subject));
  }

  /** Calls the `onAlert` handlers with a `humHigh` alert that the server does not hold. */
  emitAlert(overrides: Partial<DeviceAlert> = {}): void {
    const alert: DeviceAlert = {
      id: 'emitted-alert',
      sequence: 1,
      cabinetId: 'cabinet-1',
      cabinetName: 'Study humidor',
      category: 'cigar',
      type: 'humHigh',
      value: 85,
      limit: 75,
      offlineSince: null,
      at: new Date().toISOString(),
      read: false,
      ...overrides,
    };
    this.alertHandlers.forEach((handler) => handler(alert));
  }
}
