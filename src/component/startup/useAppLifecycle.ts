import { useEffect } from 'react';
import { AppState } from 'react-native';
import { flushEdits } from '../../api/store/editor';
import { readDeviceLocale } from '../../api/store/settings';
import { useAppDispatch } from '../common/useStore';

/** Writes pending edits when the app leaves the foreground, and rereads the device's locale on return. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(readDeviceLocale());
      } else {
        dispatch(flushEdits());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
