import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { MAX_PINNED_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** iOS derives no trait from the role `tab`, so VoiceOver would read a tab as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type Props<Value extends string> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** `tablist` when the segments switch the content below, `radiogroup` when they set a value. */
  role?: 'tablist' | 'radiogroup';
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radiogroup',
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role={role} aria-label={label} style={[styles.track, { backgroundColor: colors.border }]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: colors.border },
              isSelected && { backgroundColor: colors.raisedSurface },
            ]}
            {...(role === 'tablist'
              ? { role: TAB_ROLE, 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              color={isSelected ? 'accent' : 'secondaryText'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 3,
  },
  label: { textAlign: 'center' },
});
