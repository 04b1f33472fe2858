import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { type ColorName, lightColors, radius, spacing, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ContentProps = {
  title: string;
  description?: string;
  icon?: IconComponent;
  /** Shown in place of `icon`, such as a material swatch. */
  leading?: ReactNode;
  /** Shown at the end of the row. */
  value?: string;
  titleColor?: ColorName;
};

function RowContent({ title, description, icon, leading, value, titleColor }: ContentProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <Icon icon={icon} color={titleColor} />)}
      <View style={styles.texts}>
        <Text color={titleColor}>{title}</Text>
        {description !== undefined && (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="secondaryText" style={styles.value}>
          {value}
        </Text>
      )}
    </>
  );
}

function getRowLabel({ title, description, value }: ContentProps): string {
  return [title, description, value].filter(Boolean).join(', ');
}

/** A row that only shows information. */
export function InfoRow(content: ContentProps): ReactElement {
  return (
    <View style={[styles.row, styles.topAligned]}>
      <RowContent {...content} />
    </View>
  );
}

type ActionRowProps = ContentProps & { onPress(): void; hasChevron?: boolean; isDisabled?: boolean };

/** A row that opens a screen or, without its chevron, runs an action. */
export function ActionRow({
  onPress,
  hasChevron = true,
  isDisabled,
  ...content
}: ActionRowProps): ReactElement {
  return (
    <Touchable
      label={getRowLabel(content)}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.row, styles.control]}
    >
      <RowContent {...content} />
      {hasChevron && <Icon icon={ChevronRight} color="secondaryText" />}
    </Touchable>
  );
}

type ChoiceRowProps = ContentProps & { isSelected: boolean; onPress(): void };

/** One option of a radio group. */
export function ChoiceRow({ isSelected, onPress, ...content }: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={getRowLabel(content)}
      onPress={onPress}
      style={[styles.row, styles.control]}
    >
      <RowContent {...content} />
      <View style={!isSelected && styles.invisible}>
        <Icon icon={Check} />
      </View>
    </Touchable>
  );
}

type SwitchRowProps = ContentProps & { isOn: boolean; onChange(isOn: boolean): void; isDisabled?: boolean };

export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.switchRow}>
      {/* A switch is lower than a touch target, so its label toggles it too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={isDisabled ? undefined : () => onChange(!isOn)}
        style={[styles.row, styles.texts]}
      >
        <RowContent {...content} />
      </Pressable>
      <Switch
        // Switch does not convert aria-label on a phone.
        accessibilityLabel={content.title}
        style={styles.switch}
        value={isOn}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colors.controlBorder, true: colors.accent }}
        thumbColor={lightColors.surface}
        {...WEB_SWITCH_PROPS}
      />
    </View>
  );
}

/** react-native-web draws a 20-point switch, and ignores `thumbColor` while it is on. */
const WEB_SWITCH_PROPS = Platform.select({
  web: { activeThumbColor: lightColors.surface, style: { height: 26, width: 48 } },
});

type DisclosureRowProps = ContentProps & { isInitiallyExpanded?: boolean; children: ReactNode };

/** A row that mounts its children on demand. */
export function DisclosureRow({
  isInitiallyExpanded = false,
  children,
  ...content
}: DisclosureRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View>
      <Touchable
        label={getRowLabel(content)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.row, styles.control]}
      >
        <RowContent {...content} />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" />
      </Touchable>
      {isExpanded && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  /** Leaves room between the text and the focus ring or hover tint. */
  control: { marginHorizontal: -spacing.sm, paddingHorizontal: spacing.sm, borderRadius: radius.control },
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topAligned: { alignItems: 'flex-start' },
  texts: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  switch: { alignSelf: 'center' },
  invisible: { opacity: 0 },
  details: { gap: spacing.md, paddingBottom: spacing.lg },
});
