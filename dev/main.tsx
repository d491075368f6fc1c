import {createRoot} from 'react-dom/client';
import {installPageStyles} from './installPageStyles';
import {previewApi} from './previewApi';
import {PreviewPage} from './PreviewPage';

async function startPreview(): Promise<void> {
  const rootElement = document.getElementById('root');
  if (rootElement === null) {
    throw new Error('index.html has no element with id "root"');
  }
  await installPageStyles();
  window.previewApi = previewApi;
  createRoot(rootElement).render(<PreviewPage />);
}

startPreview();
