import type {ReactElement} from 'react';
import {useDeviceState} from '../previewState';
import {previewReminder} from '../services/previewServices';
import {DeviceSwitch} from './DeviceSwitch';

export function NotificationSection(): ReactElement {
  const scheduledReminders = useDeviceState(state => state.scheduledReminders);
  const hasReminder = scheduledReminders.length > 0;
  return (
    <section>
      <h2>Notifications</h2>
      <DeviceSwitch
        label="Allow notifications"
        stateKey="hasNotificationPermission"
      />
      {hasReminder ? (
        <ul aria-label="Scheduled notifications">
          {scheduledReminders.map(({id, time, title, body}) => (
            <li key={id}>
              {time} · {title}
              <p>{body}</p>
            </li>
          ))}
        </ul>
      ) : (
        <p>Nothing is scheduled.</p>
      )}
      <div className="preview-row">
        <button
          type="button"
          disabled={!hasReminder}
          onClick={() => previewReminder.pressNotification()}>
          Tap notification
        </button>
      </div>
    </section>
  );
}
