:root {
  color-scheme: light dark;
  --page: #dbe3ee;
  --surface: #ffffff;
  --fill: #f1f5f9;
  --border: #d5dbe5;
  --text: #111827;
  --muted: #5b6472;
  --primary: #1d4ed8;
  --on-primary: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #05080f;
    --surface: #151e30;
    --fill: #1c2740;
    --border: #33415c;
    --text: #f1f5f9;
    --muted: #9aa7bb;
    --primary: #93b4ff;
    --on-primary: #0b1220;
  }
}

body {
  margin: 0;
  background: var(--page);
}

.preview-phone {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  width: 100%;
  height: 100vh;
  /* Unlike hidden, clip cannot be scrolled by focusing an off-screen element. */
  overflow: clip;
  isolation: isolate;
  background: var(--surface);
}

.preview-phone,
.preview-phone textarea {
  word-break: keep-all;
}

.preview-phone input:focus,
.preview-phone textarea:focus {
  outline: none;
}

.preview-phone * {
  scrollbar-width: none;
}

.preview-controls {
  box-sizing: border-box;
  background: var(--surface);
  color: var(--text);
  font: 14px/1.45 Pretendard-Regular, sans-serif;
}

.preview-controls h1,
.preview-controls h2 {
  margin: 0;
  font: 15px/1.4 Pretendard-SemiBold, sans-serif;
}

.preview-controls h1 {
  font-size: 20px;
}

.preview-controls p {
  margin: 0;
  color: var(--muted);
  font-size: 13px;
}

.preview-controls button,
.preview-controls select {
  min-height: 34px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.preview-controls button:hover:enabled {
  border-color: var(--primary);
}

.preview-controls button:disabled {
  opacity: 0.5;
  cursor: default;
}

.preview-controls .preview-primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.preview-panel {
  display: grid;
  gap: 14px;
  padding: 20px;
}

.preview-panel section {
  display: grid;
  gap: 8px;
  padding-top: 14px;
  border-top: 1px solid var(--border);
}

.preview-panel label {
  display: flex;
  align-items: center;
  gap: 8px;
}

.preview-panel input {
  margin: 0;
  accent-color: var(--primary);
}

.preview-panel ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

.preview-panel [role='status'] {
  min-height: 19px;
  color: var(--primary);
}

.preview-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.preview-share-backdrop {
  position: absolute;
  inset: 0;
  z-index: 1000;
  display: flex;
  align-items: flex-end;
  background: rgb(0 0 0 / 45%);
}

.preview-share-sheet {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 100%;
  max-height: 80%;
  padding: 16px 20px 24px;
  border-radius: 20px 20px 0 0;
}

.preview-share-sheet header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.preview-share-sheet pre {
  margin: 0;
  overflow: auto;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.preview-share-images {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 12px 8px;
  overflow: auto;
}

.preview-share-images figure {
  margin: 0;
  text-align: center;
}

.preview-share-images img {
  display: block;
  box-sizing: border-box;
  width: 100%;
  aspect-ratio: 1;
  border: 1px solid var(--border);
}

.preview-share-images a {
  color: var(--primary);
  font-size: 13px;
}

.preview-time-input {
  align-self: center;
  margin: 12px;
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--fill);
  color: var(--text);
  font: 24px Pretendard-SemiBold, sans-serif;
}

.preview-ad {
  display: grid;
  flex: none;
  place-items: center;
  height: 50px;
  background: #475569;
  color: #ffffff;
  font: 13px Pretendard-Regular, sans-serif;
}

@media (min-width: 700px) {
  .preview-page {
    display: flex;
    align-items: flex-start;
    justify-content: center;
    gap: 32px;
    padding: 28px 20px;
  }

  .preview-phone {
    width: 390px;
    height: 844px;
    border-radius: 28px;
    box-shadow: 0 0 0 8px #1f2937;
  }

  .preview-panel {
    flex: 0 1 460px;
    border-radius: 16px;
  }
}
