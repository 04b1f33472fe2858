import type { SubmissionErrors } from 'final-form';
import { type ReactElement, useState } from 'react';
import { Form } from 'react-final-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { getShortMaterialName } from '../../api/material/catalog';
import { createMaterialNameSchema } from '../../api/material/materialForm';
import { createMaterialFromLayer, type SolidOrSheet } from '../../api/material/materialFromLayer';
import { editLayer } from '../../api/store/editor';
import type { Layer } from '../../api/wall/types';
import { Button } from '../common/Button';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { FieldError } from '../common/TextField';
import { useShowToast } from '../common/Toast';
import { Touchable } from '../common/Touchable';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch } from '../common/useStore';
import { FormTextField } from '../materials/FormTextField';
import { getFormErrors } from '../materials/getFormErrors';
import { useMaterialSubmit } from '../materials/useMaterialSubmit';
import { spacing } from '../theme';

type Props = { layer: Layer; material: SolidOrSheet };

/** A row that asks for a name, then stores the layer's figures as a custom material. */
export function SaveMaterialSection(props: Props): ReactElement {
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('layer.saveMaterial.title');

  return isOpen ? (
    <View style={styles.form}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <SaveMaterialForm {...props} onClose={() => setIsOpen(false)} />
    </View>
  ) : (
    <Touchable label={title} onPress={() => setIsOpen(true)} style={styles.row}>
      <Text variant="heading" color="accent">
        {title}
      </Text>
    </Touchable>
  );
}

function SaveMaterialForm({ layer, material, onClose }: Props & { onClose(): void }): ReactElement {
  const localizer = useLocalizer();
  const { t, language } = localizer;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const submitMaterial = useMaterialSubmit();
  const schema = z.object({ name: createMaterialNameSchema(localizer) });

  function saveMaterial(values: { name: string }): Promise<SubmissionErrors> {
    const extraction = createMaterialFromLayer(layer, material, schema.parse(values).name);
    return submitMaterial(extraction.material, () => {
      dispatch(editLayer(layer.id, extraction.layerChanges));
      showToast({ message: t('layer.saveMaterial.saved') });
      onClose();
    });
  }

  return (
    <Form
      initialValues={{ name: getShortMaterialName(material, language) }}
      validate={values => getFormErrors(schema, values)}
      onSubmit={saveMaterial}
    >
      {({ form, submitting, submitError }) => (
        <>
          <FormTextField
            name="name"
            label={t('layer.saveMaterial.name')}
            autoFocus
            autoCorrect={false}
            selectTextOnFocus
            onSubmitEditing={form.submit}
          />
          {submitError && <FieldError message={submitError} />}
          <View style={layoutStyles.wrappingRow}>
            <Button
              label={t('common.cancel')}
              variant="secondary"
              size="small"
              onPress={onClose}
              style={styles.button}
            />
            <Button
              label={t('layer.saveMaterial.submit')}
              size="small"
              isBusy={submitting}
              onPress={form.submit}
              style={styles.button}
            />
          </View>
        </>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, justifyContent: 'center', paddingVertical: spacing.md },
  form: { gap: spacing.md, paddingVertical: spacing.lg },
  button: { flexGrow: 1 },
});
