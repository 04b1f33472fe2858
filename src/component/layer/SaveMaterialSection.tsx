import type { SubmissionErrors } from 'final-form';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { Form } from 'react-final-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { getShortMaterialName } from '../../api/material/catalog';
import { createMaterialNameSchema } from '../../api/material/materialForm';
import { createMaterialFromLayer, type SolidOrSheet } from '../../api/material/materialFromLayer';
import { editLayer } from '../../api/store/editor';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { getFormErrors } from '../common/getFormErrors';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { FieldError } from '../common/TextField';
import { useShowToast } from '../common/Toast';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch } from '../common/useStore';
import { useMaterialSubmit } from '../materials/useMaterialSubmit';
import { spacing } from '../theme';
import { TextButtonRow } from './TextButtonRow';
import { useLayer } from './useLayer';

type Props = { layerId: string; material: SolidOrSheet };

/** A row that asks for a name, then stores the layer's figures as a custom material. */
export function SaveMaterialSection(props: Props): ReactElement {
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('layer.saveMaterial.title');

  return isOpen ? (
    <View style={styles.form}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton
          label={t('common.cancel')}
          icon={X}
          color="secondaryText"
          onPress={() => setIsOpen(false)}
        />
      </View>
      <SaveMaterialForm {...props} onSaved={() => setIsOpen(false)} />
    </View>
  ) : (
    <TextButtonRow label={title} color="accent" onPress={() => setIsOpen(true)} />
  );
}

function SaveMaterialForm({ layerId, material, onSaved }: Props & { onSaved(): void }): ReactElement {
  const localizer = useLocalizer();
  const { t, language } = localizer;
  const dispatch = useAppDispatch();
  const layer = useLayer(layerId);
  const isNarrowLayout = useIsNarrowLayout();
  const showToast = useShowToast();
  const submitMaterial = useMaterialSubmit();
  const schema = z.object({ name: createMaterialNameSchema(localizer) });

  async function saveMaterial(values: { name: string }): Promise<SubmissionErrors> {
    const extraction = createMaterialFromLayer(layer, material, schema.parse(values).name);
    const errors = await submitMaterial(extraction.material);
    if (!errors) {
      dispatch(editLayer(layer.id, extraction.layerChanges));
      showToast({ message: t('layer.saveMaterial.saved') });
      onSaved();
    }
    return errors;
  }

  return (
    <Form
      initialValues={{ name: getShortMaterialName(material, language) }}
      validate={values => getFormErrors(schema, values)}
      onSubmit={saveMaterial}
    >
      {({ form, submitting, submitError }) => (
        <>
          <FormField
            name="name"
            label={t('layer.saveMaterial.name')}
            autoFocus
            autoCorrect={false}
            selectTextOnFocus
            onSubmitEditing={form.submit}
            // Inside the field, the button stays above the keyboard, but it takes the name's room.
            trailing={
              !isNarrowLayout && (
                <Button
                  label={t('common.save')}
                  accessibilityLabel={t('layer.saveMaterial.submit')}
                  variant="plain"
                  size="small"
                  isBusy={submitting}
                  onPress={form.submit}
                />
              )
            }
          />
          {submitError && <FieldError message={submitError} />}
          {isNarrowLayout && (
            <Button
              label={t('layer.saveMaterial.submit')}
              variant="secondary"
              size="small"
              isBusy={submitting}
              onPress={form.submit}
              style={styles.submit}
            />
          )}
        </>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingVertical: spacing.sm },
  submit: { marginTop: spacing.sm },
  form: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
});
