import type { ReactElement } from 'react';
import { Text } from './Text';
import { useLocalizer } from './useLocalizer';

type Props = { uValue: number; isUnitHidden?: boolean };

/** "U 0.33 W/m²K", with the figure emphasised. */
export function UValueLabel({ uValue, isUnitHidden }: Props): ReactElement {
  const { formatValue, getUnit } = useLocalizer();
  return (
    <Text variant="caption" color="secondaryText" style={{ lineHeight: 22 }}>
      {'U '}
      <Text variant="heading" isTabular>
        {formatValue('uValue', uValue)}
      </Text>
      {!isUnitHidden && ` ${getUnit('uValue')}`}
    </Text>
  );
}
