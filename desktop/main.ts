// This must run before any module creates a schema.
import './configureZod';
import { renderApp } from './renderApp';
import { browserServices } from './services';

/** Asks the browser never to evict the database. Chromium grants this to an installed app. */
function requestPersistentStorage(): void {
  navigator.storage.persist().catch(error => console.warn('The persistent storage request failed.', error));
}

renderApp(browserServices);
requestPersistentStorage();
window.addEventListener('appinstalled', requestPersistentStorage);
