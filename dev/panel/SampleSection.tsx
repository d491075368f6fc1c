import type {ReactElement} from 'react';
import {getLanguage, usePageState} from '../previewState';
import {
  createSampleAnswer,
  createSampleTopicList,
} from '../samples/sampleAnswers';
import {copyToClipboard, loadSampleShop} from './panelActions';

export function SampleSection(): ReactElement {
  const isAppRunning = usePageState(state => state.isAppRunning);
  return (
    <section>
      <h2>Samples</h2>
      <p>
        The shop replaces the app's data. Paste the answer and the topics where
        the app asks for your AI chat's reply.
      </p>
      <div className="preview-row">
        <button
          type="button"
          className="preview-primary"
          disabled={!isAppRunning}
          onClick={loadSampleShop}>
          Load sample shop
        </button>
        <button
          type="button"
          onClick={() =>
            copyToClipboard(
              createSampleAnswer(getLanguage()),
              'the sample answer',
            )
          }>
          Copy sample answer
        </button>
        <button
          type="button"
          onClick={() =>
            copyToClipboard(
              createSampleTopicList(getLanguage()),
              'the sample topics',
            )
          }>
          Copy sample topics
        </button>
      </div>
    </section>
  );
}
