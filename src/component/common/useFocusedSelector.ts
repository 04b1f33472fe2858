import { useNavigation } from '@react-navigation/native';
import { useEffect, useReducer, useRef } from 'react';
import type { RootState } from '../../api/store/types';
import { useAppSelector } from './useStore';

/**
 * Like `useAppSelector`, but keeps its value while another route covers this one, and catches up on focus.
 * It spares a hidden view the work of following each edit.
 */
export function useFocusedSelector<Value>(
  selector: (state: RootState) => Value,
  isEqual: (previous: Value, next: Value) => boolean = Object.is,
): Value {
  const navigation = useNavigation();
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const isOutdatedRef = useRef(false);

  useEffect(() => navigation.addListener('focus', () => isOutdatedRef.current && rerender()), [navigation]);

  return useAppSelector(selector, (previous, next) => {
    const isUnchanged = isEqual(previous, next);
    isOutdatedRef.current = !isUnchanged && !navigation.isFocused();
    return isUnchanged || isOutdatedRef.current;
  });
}
