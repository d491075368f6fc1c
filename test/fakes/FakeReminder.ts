import type {DailyReminder, Reminder} from '../../types/services';
import {FakeService} from './FakeService';

export class FakeReminder extends FakeService<Reminder> implements Reminder {
  isPermissionGranted = true;
  permissionRequestCount = 0;
  scheduledReminders: DailyReminder[] = [];
  readonly cancelledIds: string[] = [];

  private readonly pressListeners = new Set<() => void>();

  async hasPermission(): Promise<boolean> {
    this.throwIfFailing('hasPermission');
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    this.throwIfFailing('requestPermission');
    this.permissionRequestCount++;
    return this.isPermissionGranted;
  }

  async schedule(dailyReminder: DailyReminder): Promise<void> {
    this.throwIfFailing('schedule');
    this.scheduledReminders = [
      ...this.scheduledReminders.filter(({id}) => id !== dailyReminder.id),
      dailyReminder,
    ];
  }

  async getScheduledIds(): Promise<string[]> {
    this.throwIfFailing('getScheduledIds');
    return this.scheduledReminders.map(({id}) => id);
  }

  async cancel(id: string): Promise<void> {
    this.throwIfFailing('cancel');
    this.cancelledIds.push(id);
    this.scheduledReminders = this.scheduledReminders.filter(
      dailyReminder => dailyReminder.id !== id,
    );
  }

  addPressListener(listener: () => void): () => void {
    this.pressListeners.add(listener);
    return () => {
      this.pressListeners.delete(listener);
    };
  }

  pressNotification(): void {
    this.pressListeners.forEach(listener => listener());
  }
}
