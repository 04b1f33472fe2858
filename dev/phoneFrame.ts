const LARGE_WINDOW_WITH_MOUSE = '(min-width: 700px) and (min-height: 500px) and (pointer: fine)';

export function shouldShowPhoneFrame(url: URL): boolean {
  return url.searchParams.get('frame') !== 'none' && matchMedia(LARGE_WINDOW_WITH_MOUSE).matches;
}

/** Shows the app at `url` in a phone-sized iframe, with a link to the full-window version. */
export function showPhoneFrame(url: URL): void {
  const appUrl = new URL(url);
  appUrl.searchParams.set('frame', 'none');

  const frame = document.createElement('iframe');
  frame.title = 'Dewline at phone size';
  frame.src = appUrl.href;

  const link = document.createElement('a');
  link.href = appUrl.href;
  link.textContent = 'Use the full window';

  const container = document.createElement('main');
  container.className = 'phone-preview';
  container.append(frame, link);
  document.body.replaceChildren(container);
}
