import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import {
  type MaterialFormValues,
  QUANTITY_FIELDS,
  type QuantityFieldName,
} from '../../api/material/materialForm';
import { Card } from '../common/Card';
import { FormField } from '../common/FormField';
import type { TextFieldProps } from '../common/TextField';
import { useLocalizer } from '../common/useLocalizer';
import { FieldButtons } from './FieldButtons';
import { type Figure, FigureTermButton, getFigureLabel } from './FigureTermButton';
import { SegmentedField } from './SegmentedField';

const VAPOUR_FIGURES = ['mu', 'sd'] as const;

function NumberField({ name, ...fieldProps }: TextFieldProps & { name: QuantityFieldName }): ReactElement {
  return <FormField {...fieldProps} name={name} quantity={QUANTITY_FIELDS[name].quantity} />;
}

function FigureField({ figure }: { figure: Figure }): ReactElement {
  return (
    <NumberField
      name={figure}
      label={getFigureLabel(figure, useLocalizer())}
      trailing={
        <FieldButtons>
          <FigureTermButton figure={figure} />
        </FieldButtons>
      }
    />
  );
}

function SolidFields(): ReactElement {
  const { t, unitSystem } = useLocalizer();
  const vapourFigure = useField<MaterialFormValues['vapourFigure']>('vapourFigure').input.value;
  return (
    <>
      <FigureField figure="lambda" />
      <SegmentedField
        name="vapourFigure"
        label={t('materials.form.vapourFigure')}
        options={VAPOUR_FIGURES.map(value => ({
          value,
          label: t(`materials.form.vapourOption.${unitSystem}.${value}`),
        }))}
      />
      <FigureField key={vapourFigure} figure={vapourFigure} />
      <NumberField
        name="solidThickness"
        label={t('layer.thickness.label')}
        hint={t(
          vapourFigure === 'sd' ? 'materials.form.statedThicknessHint' : 'materials.form.usualThicknessHint',
        )}
      />
    </>
  );
}

/** The numeric fields of the material form. */
export function MaterialFigureFields({ kind }: Pick<MaterialFormValues, 'kind'>): ReactElement {
  const { t } = useLocalizer();
  return (
    <Card>
      {kind === 'solid' ? (
        <SolidFields />
      ) : (
        <>
          <FigureField figure="sd" />
          <NumberField
            name="sheetThickness"
            label={t('layer.thickness.label')}
            hint={t('layer.thickness.sheetHint')}
          />
        </>
      )}
      <NumberField name="density" label={t('materials.form.density')} />
    </Card>
  );
}
