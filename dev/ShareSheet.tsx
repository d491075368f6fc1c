import type {ReactElement} from 'react';
import {usePageState} from './previewState';
import {getImageFileName} from './services/browserFiles';

function SharedImages({imageUris}: {imageUris: string[]}): ReactElement {
  return (
    <div className="preview-share-images">
      {imageUris.map(imageUri => {
        const fileName = getImageFileName(imageUri);
        return (
          <figure key={imageUri}>
            <img src={imageUri} alt={fileName} />
            <a
              href={imageUri}
              download={fileName}
              aria-label={`Download ${fileName}`}>
              ↓ {fileName}
            </a>
          </figure>
        );
      })}
    </div>
  );
}

/** Stands in for the system share sheet. */
export function ShareSheet(): ReactElement | null {
  const shareRequest = usePageState(state => state.shareRequest);
  if (shareRequest === null) {
    return null;
  }
  const {content, onClose} = shareRequest;
  return (
    <div className="preview-share-backdrop">
      <section
        role="dialog"
        aria-label="Share sheet"
        className="preview-share-sheet preview-controls"
        onKeyDown={event => event.key === 'Escape' && onClose()}>
        <header>
          <h2>Share sheet</h2>
          <button type="button" autoFocus onClick={onClose}>
            Close
          </button>
        </header>
        {content.type === 'text' ? (
          <pre>{content.text}</pre>
        ) : (
          <SharedImages imageUris={content.imageUris} />
        )}
      </section>
    </div>
  );
}
