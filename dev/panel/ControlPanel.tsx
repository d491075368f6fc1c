import type {ReactElement} from 'react';
import {usePageState} from '../previewState';
import {DemoKeySection} from './DemoKeySection';
import {DeviceSection} from './DeviceSection';
import {NotificationSection} from './NotificationSection';
import {SampleSection} from './SampleSection';

export function ControlPanel(): ReactElement {
  const statusMessage = usePageState(state => state.statusMessage);
  return (
    <aside
      aria-label="Preview controls"
      className="preview-panel preview-controls">
      <header>
        <h1>HaruPost preview</h1>
        <p role="status">
          {statusMessage || 'These controls are not part of the app.'}
        </p>
      </header>
      <SampleSection />
      <DemoKeySection />
      <DeviceSection />
      <NotificationSection />
    </aside>
  );
}
