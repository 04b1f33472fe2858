import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While `isActive`, Android's back button and the browser's Escape call `onBack` and leave the sheet open.
 * Android cannot cancel the swipe that dismisses a native sheet, so only the browser prevents the removal.
 */
export function useBackOverride(isActive: boolean, onBack: () => void): void {
  usePreventRemove(isActive && Platform.OS === 'web', onBack);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onBack]);
}
