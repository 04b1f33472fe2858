@import '../desktop/page.css';

.phone-preview {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 16px;
  background: var(--border);
}

.phone-preview iframe {
  flex: 0 1 844px;
  width: 390px;
  min-height: 0;
  border: 0;
  border-radius: 24px;
  background: var(--background);
  box-shadow: 0 0 0 1px rgb(128 128 128 / 25%), 0 16px 48px rgb(0 0 0 / 18%);
}

.phone-preview a {
  padding: 6px 12px;
  border-radius: 8px;
  color: var(--accent);
  font: 14px Inter-Medium, sans-serif;
}
