import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { LocationOutcome, LocationProblem } from '../../api/climate/resolveLocation';
import type { WallLocation } from '../../api/wall/types';
import { type AsyncAction, useAsyncAction } from '../common/useAsyncAction';

export type LocationCallbacks = {
  onLocation(location: WallLocation): void;
  onProblem(problem: LocationProblem): void;
};

/** Runs one request at a time. An outcome that arrives after an unmount or a loss of focus is dropped. */
export function useLocationRequest({
  onLocation,
  onProblem,
}: LocationCallbacks): AsyncAction<[() => Promise<LocationOutcome>]> {
  const leaveCountRef = useRef(0);
  useFocusEffect(
    useCallback(
      () => () => {
        leaveCountRef.current++;
      },
      [],
    ),
  );

  return useAsyncAction(
    async requestLocation => {
      const initialLeaveCount = leaveCountRef.current;
      const outcome = await requestLocation();
      if (leaveCountRef.current !== initialLeaveCount) {
        return;
      }
      if ('location' in outcome) {
        onLocation(outcome.location);
      } else {
        onProblem(outcome.problem);
      }
    },
    () => onProblem('noData'),
  );
}
