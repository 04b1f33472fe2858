import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';
import { useIsDialogOpen } from './useShowDialog';

/** Calls `onShortcut` for a keyboard shortcut while the current route is focused and shows no dialog. */
export function useShortcut(shortcut: 'undo' | 'escape', onShortcut: () => void): void {
  const services = useServices();
  const isFocused = useIsFocused();
  const isDialogOpen = useIsDialogOpen();
  const handleShortcut = useEffectEvent(onShortcut);

  useEffect(() => {
    if (!isFocused || isDialogOpen) {
      return undefined;
    }
    return services.subscribeToShortcuts?.(pressedShortcut => {
      if (pressedShortcut === shortcut) {
        handleShortcut();
      }
    });
  }, [services, isFocused, isDialogOpen, shortcut]);
}
