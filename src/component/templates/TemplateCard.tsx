import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TemplateId } from '../../api/wall/types';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useLocalizer } from '../common/useLocalizer';
import { radius, spacing, useTheme } from '../theme';
import { TemplateSection } from './TemplateSection';

const THUMBNAIL_HEIGHT = 72;

type Props = {
  /** Absent on the blank template. */
  templateId?: TemplateId;
  onPress(): void;
};

export function TemplateCard({ templateId, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalizer();
  const name = t(`catalog.template.${templateId ?? 'blank'}.name`);
  const description = t(`catalog.template.${templateId ?? 'blank'}.description`);
  return (
    <Touchable
      label={`${name}, ${description}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {templateId ? (
        <View style={styles.thumbnail}>
          <TemplateSection templateId={templateId} height={THUMBNAIL_HEIGHT} />
        </View>
      ) : (
        <View style={[styles.thumbnail, styles.blank, { borderColor: colors.controlBorder }]}>
          <Icon icon={Plus} size={24} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="heading" style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.sm, borderRadius: radius.card, borderWidth: 1 },
  thumbnail: { height: THUMBNAIL_HEIGHT, borderRadius: radius.small, overflow: 'hidden' },
  blank: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderStyle: 'dashed' },
  texts: { padding: spacing.xs, paddingTop: spacing.sm },
  name: { fontSize: 15, lineHeight: 20 },
});
