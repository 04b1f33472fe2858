import { useId } from 'react';
import type { TextInputProps } from 'react-native';
import { MAX_FONT_SCALE } from '../theme';
import { useLocalizer } from './useLocalizer';

type Field = { label: string; unit?: string; error?: string };

/** The keyboard and screen reader props of every text input. The text that shows `unit` takes `unitId`. */
export function useTextInputProps({ label, unit, error }: Field): {
  baseProps: TextInputProps;
  unitId: string;
} {
  const { t } = useLocalizer();
  const unitId = useId();
  const baseProps = {
    'aria-label': label,
    accessibilityHint: unit,
    // A browser has no hints.
    'aria-describedby': unit ? unitId : undefined,
    'aria-invalid': Boolean(error),
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    // iOS adds a Done bar to number pads that have this return key type.
    returnKeyType: 'done' as const,
    inputAccessoryViewButtonLabel: t('common.done'),
    disableFullscreenUI: true,
  };
  return { baseProps, unitId };
}
