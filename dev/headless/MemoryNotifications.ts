import {
  type Alarm,
  MAX_PENDING_ALARMS,
  type NotificationAccess,
  type NotificationChannel,
  type Notifications,
} from '../../src/platform/types';

const INEXACT_LATENCY_MS = 60_000;

/** A notification center in memory. Like a device's, it outlives an app that uses it. */
export class MemoryNotifications implements Notifications {
  access: NotificationAccess = 'granted';
  /** The access after the permission prompt. Null leaves it unchanged. */
  promptResult: NotificationAccess | null = null;
  promptCount = 0;
  readonly openedSettings: NotificationChannel[] = [];
  readonly playedSounds: NotificationChannel[] = [];
  readonly pendingAlarms = new Map<string, Alarm>();
  readonly displayedAlarms = new Map<string, Alarm>();

  private readonly timeouts = new Map<string, ReturnType<typeof setTimeout>>();

  async getAccess(channel: NotificationChannel): Promise<NotificationAccess> {
    return channel === 'orders' && this.access === 'inexact'
      ? 'granted'
      : this.access;
  }

  async requestPermission(): Promise<void> {
    this.promptCount += 1;
    this.access = this.promptResult ?? this.access;
  }

  async openSettings(channel: NotificationChannel): Promise<void> {
    this.openedSettings.push(channel);
  }

  async listAlarmIds() {
    return {
      pendingIds: [...this.pendingAlarms.keys()],
      displayedIds: [...this.displayedAlarms.keys()],
    };
  }

  async scheduleAlarm(alarm: Alarm): Promise<void> {
    this.removePendingAlarm(alarm.id);
    const delayMs = alarm.triggerAtMs - Date.now();
    if (delayMs <= 0) {
      this.displayAlarm(alarm);
      return;
    }
    if (this.pendingAlarms.size >= MAX_PENDING_ALARMS) {
      throw new Error(
        `Alarm ${alarm.id} exceeds the limit of ${MAX_PENDING_ALARMS} pending alarms`,
      );
    }
    const latencyMs = this.access === 'inexact' ? INEXACT_LATENCY_MS : 0;
    this.pendingAlarms.set(alarm.id, alarm);
    this.timeouts.set(
      alarm.id,
      setTimeout(() => this.displayAlarm(alarm), delayMs + latencyMs),
    );
  }

  async cancelAlarm(id: string): Promise<void> {
    this.removePendingAlarm(id);
    this.displayedAlarms.delete(id);
  }

  async playOrderSound(): Promise<void> {
    this.playSound('orders');
  }

  protected playSound(channel: NotificationChannel): void {
    this.playedSounds.push(channel);
  }

  private displayAlarm(alarm: Alarm): void {
    this.removePendingAlarm(alarm.id);
    this.displayedAlarms.set(alarm.id, alarm);
    this.playSound('timers');
  }

  private removePendingAlarm(id: string): void {
    clearTimeout(this.timeouts.get(id));
    this.timeouts.delete(id);
    this.pendingAlarms.delete(id);
  }
}
