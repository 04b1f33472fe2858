function isTextField(target: EventTarget | null): boolean {
  return target instanceof Element && target.matches('textarea, input:not([type="checkbox"])');
}

function isUndo(event: KeyboardEvent): boolean {
  const hasModifier = (event.ctrlKey || event.metaKey) && !event.shiftKey && !event.altKey;
  return hasModifier && event.key.toLowerCase() === 'z';
}

function isUnhandledEscape(event: KeyboardEvent): boolean {
  return event.key === 'Escape' && !event.defaultPrevented && !event.isComposing;
}

/** Reports an Escape that no field has handled, and Ctrl/Cmd+Z outside text fields, which keep their own undo. */
export function subscribeToShortcuts(onShortcut: (shortcut: 'undo' | 'escape') => void): () => void {
  let lastKeyDown: KeyboardEvent | null = null;

  function handleKeyDown(event: KeyboardEvent): void {
    lastKeyDown = event;
    if (isUndo(event) && !isTextField(event.target)) {
      event.preventDefault();
      onShortcut('undo');
    }
  }

  // A Modal of react-native-web closes on the keyup of Escape, so one opened on keydown would close at once.
  // A keyup without its keydown follows an Escape that closed a file picker or a select's popup.
  function handleKeyUp(event: KeyboardEvent): void {
    if (event.key === 'Escape' && lastKeyDown && isUnhandledEscape(lastKeyDown)) {
      onShortcut('escape');
    }
    lastKeyDown = null;
  }

  // A TextInput stops the propagation of its keydown events.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  window.addEventListener('keyup', handleKeyUp);
  return () => {
    window.removeEventListener('keydown', handleKeyDown, { capture: true });
    window.removeEventListener('keyup', handleKeyUp);
  };
}
