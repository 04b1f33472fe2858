/** src/navigation/RouteLayout.tsx renders one `main` for each route, and makes the covered ones inert. */
const ACTIVE_ROUTE_SELECTOR = 'main:not([inert])';
const CONTROL_SELECTOR = ':is(button, input, textarea, select, [tabindex="0"]):not(:disabled)';

/** The element that last had the focus in each route, followed by its ancestors at that time. */
const focusPaths = new WeakMap<Element, HTMLElement[]>();

function recordFocusPath(event: FocusEvent): void {
  const path = event.composedPath().filter(target => target instanceof HTMLElement);
  const route = path[0]?.closest('main');
  if (route) {
    focusPaths.set(route, path);
  }
}

function isFocusLost(): boolean {
  const { activeElement, body } = document;
  return !activeElement || activeElement === body || activeElement.closest('[inert]') !== null;
}

function focusTitle(route: Element): void {
  const title = route.querySelector<HTMLElement>('[role="heading"]');
  if (title) {
    title.tabIndex = -1;
    title.focus({ preventScroll: true });
  }
}

/** Focuses the first control in the nearest of `ancestors` that is still mounted and has one. */
function focusNearestControl(ancestors: HTMLElement[]): void {
  const container = ancestors.find(
    ancestor => ancestor.isConnected && ancestor.querySelector(CONTROL_SELECTOR),
  );
  container?.querySelector<HTMLElement>(CONTROL_SELECTOR)?.focus({ preventScroll: true });
}

function restoreFocus(route: Element, hasRouteChanged: boolean): void {
  const [lastFocused, ...ancestors] = focusPaths.get(route) ?? [];
  if (!lastFocused) {
    focusTitle(route);
  } else if (!lastFocused.isConnected) {
    focusNearestControl(ancestors);
  } else if (hasRouteChanged) {
    lastFocused.focus({ preventScroll: true });
  }
}

/**
 * Moves the keyboard focus, which the navigator does not do in a browser: to the title of a new route,
 * back to the opener on return, and to a neighbour when the focused control is removed.
 */
export function manageFocus(): void {
  let previousRoute: Element | null = null;
  document.addEventListener('focusin', recordFocusPath);
  new MutationObserver(() => {
    const route = document.querySelector(ACTIVE_ROUTE_SELECTOR);
    if (route && isFocusLost()) {
      restoreFocus(route, route !== previousRoute);
    }
    previousRoute = route;
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['inert'] });
}
