function isTextField(target: EventTarget | null): boolean {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

function isUndo(event: KeyboardEvent): boolean {
  const hasModifier = (event.ctrlKey || event.metaKey) && !event.shiftKey && !event.altKey;
  return hasModifier && event.key.toLowerCase() === 'z';
}

/** Reports Escape, and Ctrl/Cmd+Z outside text fields, which keep their own undo. */
export function subscribeToShortcuts(onShortcut: (shortcut: 'undo' | 'escape') => void): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape' && !event.repeat && !event.isComposing) {
      onShortcut('escape');
    } else if (isUndo(event) && !isTextField(event.target)) {
      event.preventDefault();
      onShortcut('undo');
    }
  }
  // react-native-web's TextInput stops key events from bubbling, so listen in the capture phase.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
}
