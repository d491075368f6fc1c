import type {ReactElement} from 'react';
import {DEMO_API_KEYS} from '../services/demoAiClients';
import {copyToClipboard} from './panelActions';

export function DemoKeySection(): ReactElement {
  return (
    <section>
      <h2>Demo keys</h2>
      <p>
        Click one to copy it, then paste it in the app's settings. Any other key
        is sent to Google.
      </p>
      <div className="preview-row">
        {DEMO_API_KEYS.map(apiKey => (
          <button
            key={apiKey}
            type="button"
            onClick={() => copyToClipboard(apiKey, apiKey)}>
            {apiKey}
          </button>
        ))}
      </div>
    </section>
  );
}
