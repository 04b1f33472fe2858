import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from './useServices';

/** Calls `onShortcut` for a keyboard shortcut while the current screen is focused. */
export function useShortcut(shortcut: 'undo' | 'escape', onShortcut: () => void): void {
  const services = useServices();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    return services.subscribeToShortcuts?.(pressedShortcut => {
      if (pressedShortcut === shortcut) {
        onShortcut();
      }
    });
  }, [services, isFocused, shortcut, onShortcut]);
}
