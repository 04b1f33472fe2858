import { type ReactElement, useMemo, useRef } from 'react';
import { Form, type FormRenderProps } from 'react-final-form';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import {
  type CoordinatesFormValues,
  createCoordinatesSchema,
  getCoordinatesFormValues,
  splitCoordinatePair,
} from '../../api/climate/climateForms';
import { type LocationProblem, resolveCoordinates } from '../../api/climate/resolveLocation';
import type { WallLocation } from '../../api/wall/types';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldRow } from '../common/FieldRow';
import { focusFirstInvalidField, FormField } from '../common/FormField';
import { getFormErrors } from '../common/getFormErrors';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation';
import { useLocalizer } from '../common/useLocalizer';
import { useServices } from '../common/useServices';
import { ClimateCard } from './ClimateCard';
import { type LocationCallbacks, useLocationRequest } from './useLocationRequest';

type Props = LocationCallbacks & { location: WallLocation; problem: LocationProblem | null };

export function CoordinatesTab({ location, problem, onLocation, onProblem }: Props): ReactElement {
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

  return (
    <ScrollContent ref={scrollViewRef}>
      <Form<CoordinatesFormValues>
        initialValues={initialValues}
        validate={values => getFormErrors(schema, values)}
        onSubmit={values => run(() => resolveCoordinates(schema.parse(values), services))}
      >
        {formProps => (
          <>
            {problem && formProps.valid && (
              <Banner
                tone="warning"
                title={t(`climate.problem.${problem}.title`)}
                message={t(`climate.problem.${problem}.message`)}
              />
            )}
            <CoordinatesFields {...formProps} />
          </>
        )}
      </Form>
      <ClimateCard />
    </ScrollContent>
  );
}

function CoordinatesFields({
  form,
  dirty,
  submitSucceeded,
  dirtySinceLastSubmit,
}: FormRenderProps<CoordinatesFormValues>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  // Submitting the current location in another spelling changes nothing, and leaves the form dirty.
  useDiscardConfirmation(Boolean(dirty && (!submitSucceeded || dirtySinceLastSubmit)));

  function splitLatitudeText(): void {
    const pair = splitCoordinatePair(form.getState().values.lat, localizer);
    if (pair) {
      form.change('lat', pair.lat);
      form.change('lon', pair.lon);
    }
  }

  function handleLatitudeText(text: string): void {
    const isPasted = Math.abs(text.length - form.getState().values.lat.length) > 1;
    form.change('lat', text);
    // A pair that is being typed may be incomplete, so it is split when the field is left.
    if (isPasted) {
      splitLatitudeText();
    }
  }

  function submitForm(): void {
    Keyboard.dismiss();
    splitLatitudeText();
    form.submit();
    focusFirstInvalidField(form);
  }

  return (
    <Card>
      <FieldRow>
        <FormField
          name="lat"
          quantity="coordinate"
          label={t('climate.coordinates.lat')}
          onChangeText={handleLatitudeText}
          onBlur={splitLatitudeText}
        />
        <FormField
          name="lon"
          quantity="coordinate"
          label={t('climate.coordinates.lon')}
          onSubmitEditing={submitForm}
        />
      </FieldRow>
      <Text variant="caption" color="secondaryText">
        {t('climate.coordinates.pairHint')}
      </Text>
      <FormField
        name="elevationM"
        quantity="elevation"
        label={t('climate.coordinates.elevation')}
        hint={t('climate.coordinates.elevationHint')}
        onSubmitEditing={submitForm}
      />
      <Button label={t('climate.coordinates.action')} onPress={submitForm} />
    </Card>
  );
}
