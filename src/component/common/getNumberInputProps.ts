import { Platform, type TextInputProps } from 'react-native';
import type { Quantity, UnitSystem } from '../../api/units/types';

const SIGNED_QUANTITIES: Quantity[] = ['coordinate', 'elevation', 'temperature'];

/** The keyboard for a quantity. A decimal pad has no minus, space or slash, which signs and inches need. */
export function getNumberInputProps(
  quantity: Quantity,
  unitSystem: UnitSystem,
  isPristine: boolean,
): TextInputProps {
  const needsPunctuation =
    SIGNED_QUANTITIES.includes(quantity) || (quantity === 'thickness' && unitSystem === 'us');
  // Android's numeric keyboards drop a slash, and the letters of pasted coordinates.
  const punctuationKeyboard = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';
  return {
    keyboardType: needsPunctuation ? punctuationKeyboard : 'decimal-pad',
    autoCapitalize: 'none',
    autoCorrect: false,
    // A late selection makes the next key replace the digits before it. Android selects at the first layout
    // while focused, which a keystroke can cause, and react-native-web selects on a timer.
    selectTextOnFocus: isPristine && Platform.OS !== 'web',
  };
}
