import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { Form, useForm } from 'react-final-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { shallowEqual } from 'react-redux';
import {
  type CoordinatesFormValues,
  createCoordinatesSchema,
  getCoordinatesFormValues,
} from '../../api/climate/climateForms';
import { type LocationProblem, resolveCoordinates } from '../../api/climate/resolveLocation';
import type { WallLocation } from '../../api/wall/types';
import { Banner } from '../common/Banner';
import { getFormErrors } from '../common/getFormErrors';
import { retainFormValues } from '../common/retainFormValues';
import { ScrollContent } from '../common/ScrollContent';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation';
import { useLocalizer } from '../common/useLocalizer';
import { useServices } from '../common/useServices';
import { ClimateCard } from './ClimateCard';
import { CoordinatesFields } from './CoordinatesFields';
import { type LocationCallbacks, useLocationRequest } from './useLocationRequest';

type Props = LocationCallbacks & {
  isSelected: boolean;
  location: WallLocation;
  problem: LocationProblem | null;
  onInvalidSubmit(): void;
};

/** Keeps the form's text while its fields are unmounted, and asks before the screen closes with unused text. */
function DraftGuard({ isSelected, hasUnusedText }: { isSelected: boolean; hasUnusedText: boolean }): null {
  const form = useForm<CoordinatesFormValues>();
  useDiscardConfirmation(hasUnusedText);
  useEffect(() => {
    if (!isSelected) {
      retainFormValues(form);
    }
  }, [form, isSelected]);
  return null;
}

/** Stays mounted while another tab is selected, so that its form keeps the text until `location` changes. */
export function CoordinatesTab({
  isSelected,
  location,
  problem,
  onLocation,
  onProblem,
  onInvalidSubmit,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const services = useServices();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { run } = useLocationRequest({
    onLocation,
    onProblem(newProblem) {
      onProblem(newProblem);
      scrollViewRef.current?.scrollTo({ y: 0 });
    },
  });
  const initialValues = useMemo(() => getCoordinatesFormValues(location, localizer), [location, localizer]);
  const schema = useMemo(() => createCoordinatesSchema(location, localizer), [location, localizer]);
  const [submittedValues, setSubmittedValues] = useState<CoordinatesFormValues>();

  function submitValues(values: CoordinatesFormValues): void {
    setSubmittedValues(values);
    run(() => resolveCoordinates(schema.parse(values), services));
  }

  // The form's own `dirty` ignores unmounted fields, and stays true for the same location in another spelling.
  function hasUnusedText(values: CoordinatesFormValues): boolean {
    return !shallowEqual(values, initialValues) && !shallowEqual(values, submittedValues);
  }

  return (
    <Form<CoordinatesFormValues>
      initialValues={initialValues}
      validate={values => getFormErrors(schema, values)}
      onSubmit={submitValues}
    >
      {({ values }) => (
        <>
          <DraftGuard isSelected={isSelected} hasUnusedText={hasUnusedText(values)} />
          {isSelected && (
            <ScrollContent ref={scrollViewRef}>
              {problem && (
                <Banner
                  tone="warning"
                  title={t(`climate.problem.${problem}.title`)}
                  message={t(`climate.problem.${problem}.message`)}
                />
              )}
              <CoordinatesFields onInvalidSubmit={onInvalidSubmit} />
              <ClimateCard />
            </ScrollContent>
          )}
        </>
      )}
    </Form>
  );
}
