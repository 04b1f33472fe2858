import { type ReactElement, useMemo, useState } from 'react';
import { Form, type FormRenderProps } from 'react-final-form';
import { StyleSheet, View } from 'react-native';
import type { ClimateMonth } from '../../api/calculation';
import {
  createOwnClimateSchema,
  getEditableClimate,
  getOwnClimateFormValues,
  type OwnClimateFormValues,
} from '../../api/climate/climateForms';
import { editWall, selectEditedWall } from '../../api/store/editor';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Footer } from '../common/Footer';
import { focusFirstInvalidField } from '../common/FormField';
import { getFormErrors } from '../common/getFormErrors';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { FieldError } from '../common/TextField';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { spacing } from '../theme';
import { MonthFields } from './MonthFields';
import { PasteField } from './PasteField';

export function OwnClimateScreen(): ReactElement {
  const localizer = useLocalizer();
  const dispatch = useAppDispatch();
  const wall = useAppSelector(selectEditedWall);
  const [initialValues] = useState(() =>
    getOwnClimateFormValues(getEditableClimate(wall, localizer), localizer),
  );
  const schema = useMemo(
    () => createOwnClimateSchema(wall.climateOverride, localizer),
    [wall.climateOverride, localizer],
  );
  return (
    <Form<OwnClimateFormValues>
      initialValues={initialValues}
      validate={values => getFormErrors(schema, values)}
      onSubmit={values => dispatch(editWall({ climateOverride: schema.parse(values) }))}
      subscription={{ dirty: true, invalid: true, submitFailed: true }}
      component={OwnClimateForm}
    />
  );
}

function OwnClimateForm({
  form,
  dirty,
  invalid,
  submitFailed,
}: FormRenderProps<OwnClimateFormValues>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const closeScreen = useDiscardConfirmation(Boolean(dirty));

  function fillMonths(monthly: ClimateMonth[]): void {
    form.change('months', getOwnClimateFormValues(monthly, localizer).months);
  }

  async function submitForm(): Promise<void> {
    await form.submit();
    if (form.getState().valid) {
      closeScreen();
    } else {
      focusFirstInvalidField(form);
    }
  }

  const footer = (
    <Footer>
      <View style={styles.footer}>
        {submitFailed && invalid && <FieldError message={t('climate.own.invalid')} />}
        <Button label={t('climate.own.action')} onPress={submitForm} />
      </View>
    </Footer>
  );

  return (
    <Screen header={<Header title={t('climate.own.title')} />} footer={footer}>
      <ScrollContent contentContainerStyle={styles.content}>
        <Text color="secondaryText">{t('climate.own.intro')}</Text>
        <Card>
          <PasteField onRead={fillMonths} />
        </Card>
        <MonthFields />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Leaves room for an error below the last row.
  content: { paddingBottom: 72 },
  footer: { gap: spacing.sm },
});
