import type {ReactElement} from 'react';
import App from '../App';
import {ControlPanel} from './panel/ControlPanel';
import {getLanguage, usePageState} from './previewState';
import {previewServices} from './services/previewServices';
import {ShareSheet} from './ShareSheet';

export function PreviewPage(): ReactElement {
  const launchCount = usePageState(state => state.launchCount);
  const isAppRunning = usePageState(state => state.isAppRunning);
  return (
    <div className="preview-page">
      <main className="preview-phone" aria-label="App" lang={getLanguage()}>
        {isAppRunning && <App key={launchCount} services={previewServices} />}
        <ShareSheet />
      </main>
      <ControlPanel />
    </div>
  );
}
