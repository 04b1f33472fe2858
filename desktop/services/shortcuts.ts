function isTextField(target: EventTarget | null): boolean {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

function isUndo(event: KeyboardEvent): boolean {
  const hasModifier = (event.ctrlKey || event.metaKey) && !event.shiftKey && !event.altKey;
  return hasModifier && event.key.toLowerCase() === 'z';
}

/** Reports Escape outside dialogs, and Ctrl/Cmd+Z outside text fields, which keep their own undo. */
export function subscribeToShortcuts(onShortcut: (shortcut: 'undo' | 'escape') => void): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    if (isUndo(event) && !isTextField(event.target)) {
      event.preventDefault();
      onShortcut('undo');
    }
  }

  // An open Modal of react-native-web closes on this event and stops it before it reaches the window.
  function handleKeyUp(event: KeyboardEvent): void {
    if (event.key === 'Escape') {
      onShortcut('escape');
    }
  }

  window.addEventListener('keydown', handleKeyDown);
  window.addEventListener('keyup', handleKeyUp);
  return () => {
    window.removeEventListener('keydown', handleKeyDown);
    window.removeEventListener('keyup', handleKeyUp);
  };
}
