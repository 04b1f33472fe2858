import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { i18n } from '../src/api/i18n/i18n';
import type { Services } from '../src/api/services';
import { handleOptionKeys } from './handleOptionKeys';
import { manageFocus } from './manageFocus';

/** Mounts the app in the page's `#root` element. */
export function renderApp(services: Services): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) {
    throw new Error('The page has no element with id "root".');
  }
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  document.addEventListener('keydown', handleOptionKeys);
  manageFocus();
  createRoot(rootElement).render(<App services={services} />);
}
