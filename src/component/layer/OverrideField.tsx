import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement, ReactNode } from 'react';
import type { Quantity } from '../../api/units/types';
import type { Range } from '../../api/wall/limits';
import { IconButton } from '../common/IconButton';
import { QuantityField } from '../common/QuantityField';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useIsTextOnlyLayout } from '../common/useIsTextOnlyLayout';
import { useLocalizer } from '../common/useLocalizer';
import { FieldButtons } from '../materials/FieldButtons';

type Props = {
  label: string;
  quantity: Quantity;
  range: Range;
  /** The value that applies without the override. */
  baseValue: number;
  override: number | undefined;
  /** Follows the hint while the override is set. */
  overrideNote?: string;
  termButton: ReactNode;
  onChange(override: number | undefined, undoKey?: string): void;
};

/** An optional figure: empty, it shows the material's value as its placeholder. */
export function OverrideField(props: Props): ReactElement {
  const { label, quantity, range, baseValue, override, overrideNote, termButton, onChange } = props;
  const { t, formatValue, formatQuantity } = useLocalizer();
  const isNarrowLayout = useIsNarrowLayout();
  // With the largest text, the button would cover digits. Emptying the field resets it too.
  const hasResetButton = !useIsTextOnlyLayout() && override !== undefined;
  const baseText = formatValue(quantity, baseValue);
  const hints = [t('layer.figures.overridden', { value: formatQuantity(quantity, baseValue) }), overrideNote];
  return (
    <QuantityField
      label={label}
      quantity={quantity}
      range={range}
      value={override}
      onChange={onChange}
      onClear={undoKey => onChange(undefined, undoKey)}
      placeholder={isNarrowLayout ? `(${baseText})` : t('layer.figures.placeholder', { value: baseText })}
      hint={override === undefined ? undefined : hints.filter(Boolean).join(' ')}
      trailing={
        <FieldButtons>
          {hasResetButton && (
            <IconButton
              label={t('layer.figures.reset', { field: label })}
              icon={RotateCcw}
              size={18}
              onPress={() => onChange(undefined)}
            />
          )}
          {termButton}
        </FieldButtons>
      }
    />
  );
}
