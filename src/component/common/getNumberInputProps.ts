import { Platform, type TextInputProps } from 'react-native';
import type { Quantity, UnitSystem } from '../../api/units/types';

const SIGNED_QUANTITIES: Quantity[] = ['coordinate', 'elevation', 'temperature'];

/** The keyboard for a quantity. A decimal pad has no minus, space or slash, which signs and inches need. */
export function getNumberInputProps(quantity: Quantity, unitSystem: UnitSystem): TextInputProps {
  const needsPunctuation =
    SIGNED_QUANTITIES.includes(quantity) || (quantity === 'thickness' && unitSystem === 'us');
  // Android's numeric keyboards drop a slash, and the letters of pasted coordinates.
  const punctuationKeyboard = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';
  return {
    keyboardType: needsPunctuation ? punctuationKeyboard : 'decimal-pad',
    autoCapitalize: 'none',
    autoCorrect: false,
  };
}
