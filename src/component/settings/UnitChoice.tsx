import type { ReactElement } from 'react';
import { createLocalizer } from '../../api/i18n/createLocalizer';
import type { Language } from '../../api/i18n/language';
import { SEPARATOR } from '../../api/report/formatFigures';
import { type Quantity, UNIT_SYSTEMS, type UnitSystem } from '../../api/units/types';
import { RowGroup } from '../common/Card';
import { ChoiceRow } from '../common/Row';
import { useLocalizer } from '../common/useLocalizer';

const EXAMPLE_QUANTITIES: Quantity[] = ['thickness', 'temperature', 'uValue'];

function describeUnits(language: Language, unitSystem: UnitSystem): string {
  const { getUnit } = createLocalizer(language, unitSystem);
  return EXAMPLE_QUANTITIES.map(quantity => getUnit(quantity)).join(SEPARATOR);
}

export function UnitChoice({ onChange }: { onChange(unitSystem: UnitSystem): void }): ReactElement {
  const { t, language, unitSystem: selectedUnitSystem } = useLocalizer();
  return (
    <RowGroup role="radiogroup" title={t('settings.units')}>
      {UNIT_SYSTEMS.map(unitSystem => (
        <ChoiceRow
          key={unitSystem}
          title={t(`settings.unitSystem.${unitSystem}`)}
          description={describeUnits(language, unitSystem)}
          isSelected={unitSystem === selectedUnitSystem}
          onPress={() => onChange(unitSystem)}
        />
      ))}
    </RowGroup>
  );
}
