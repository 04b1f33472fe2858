import type { ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { Keyboard } from 'react-native';
import { type CoordinatesFormValues, splitCoordinatePair } from '../../api/climate/climateForms';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldRow } from '../common/FieldRow';
import { focusFirstInvalidField, FormField } from '../common/FormField';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';

export function CoordinatesFields({ onInvalidSubmit }: { onInvalidSubmit(): void }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const form = useForm<CoordinatesFormValues>();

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
    if (form.getState().invalid) {
      onInvalidSubmit();
      focusFirstInvalidField(form);
    }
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
