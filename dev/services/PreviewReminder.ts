import {FakeReminder} from '../../test/fakes/FakeReminder';
import type {DailyReminder} from '../../types/services';
import {useDeviceState} from '../previewState';

/** Keeps its schedule and permission in the device state that the panel shows. */
export class PreviewReminder extends FakeReminder {
  constructor() {
    super();
    const deviceState = useDeviceState.getState();
    this.scheduledReminders = deviceState.scheduledReminders;
    this.isPermissionGranted = deviceState.hasNotificationPermission;
    useDeviceState.subscribe(({hasNotificationPermission}) => {
      this.isPermissionGranted = hasNotificationPermission;
    });
  }

  override async schedule(dailyReminder: DailyReminder): Promise<void> {
    await super.schedule(dailyReminder);
    useDeviceState.setState({scheduledReminders: this.scheduledReminders});
  }

  override async cancel(id: string): Promise<void> {
    await super.cancel(id);
    useDeviceState.setState({scheduledReminders: this.scheduledReminders});
  }
}
