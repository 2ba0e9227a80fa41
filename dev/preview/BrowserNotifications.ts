import type {
  NotificationAccess,
  NotificationChannel,
} from '../../src/platform/types';
import {MemoryNotifications} from '../headless/MemoryNotifications';
import {getSimulatedState} from './simulatedState';

const RESTRICTIONS: NotificationAccess[] = ['denied', 'muted', 'inexact'];
const BEEP_SECONDS = 0.1;
const BEEP_FREQUENCIES_HZ: Record<NotificationChannel, number[]> = {
  timers: [1760, 1760, 1760, 1760],
  orders: [660, 880],
};

/** Beeps while the page is open. `?notifications=denied`, `muted` or `inexact` simulates a restriction. */
export class BrowserNotifications extends MemoryNotifications {
  private audioContext: AudioContext | undefined;

  constructor() {
    super();
    this.access = getSimulatedState('notifications', RESTRICTIONS) ?? 'granted';
  }

  override async openSettings(): Promise<void> {
    // eslint-disable-next-line no-alert -- The dialog stands in for the system settings.
    if (window.confirm('Simulated settings: allow notifications?')) {
      this.access = 'granted';
    }
    // AppState reports this event as a return from the background.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  protected override playSound(channel: NotificationChannel): void {
    if (this.access === 'denied' || this.access === 'muted') {
      return;
    }
    const context = (this.audioContext ??= new AudioContext());
    const volume = new GainNode(context, {gain: 0.2});
    volume.connect(context.destination);
    BEEP_FREQUENCIES_HZ[channel].forEach((frequency, index) => {
      const oscillator = new OscillatorNode(context, {frequency});
      const startSeconds = context.currentTime + index * 1.5 * BEEP_SECONDS;
      oscillator.connect(volume);
      oscillator.start(startSeconds);
      oscillator.stop(startSeconds + BEEP_SECONDS);
    });
  }
}
