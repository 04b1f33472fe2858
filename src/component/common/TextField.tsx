import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { fonts, radius, spacing, typography, useTheme } from '../theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useTextInputProps } from './useTextInputProps';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** For a field whose purpose its surroundings show. Screen readers still get the label. */
  isLabelHidden?: boolean;
  /** For a field too narrow for its hint or error, which the caller then shows. */
  isMessageHidden?: boolean;
  unit?: string;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  isMessageHidden,
  unit,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const { baseProps, unitId } = useTextInputProps({ label, unit, error });
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.controlBorder;
  const borderColor = error ? colors.risk : validBorderColor;

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {leading}
        <TextInput
          {...baseProps}
          placeholderTextColor={colors.secondaryText}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, !inputProps.value && styles.placeholder, { color: colors.text }]}
          {...inputProps}
        />
        {Boolean(unit) && (
          <Text id={unitId} aria-hidden variant="caption" color="secondaryText">
            {unit}
          </Text>
        )}
        {trailing}
      </View>
      {!isMessageHidden && (error ? <FieldError message={error} /> : <FieldHint hint={hint} />)}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="risk">
      {message}
    </Text>
  );
}

function FieldHint({ hint }: { hint?: string }): ReactElement | null {
  return hint ? (
    <Text variant="caption" color="secondaryText">
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  placeholder: { fontFamily: fonts.regular },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize,
    // The box draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
