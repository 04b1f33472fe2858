import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, spacing } from '../theme';
import { IconButton } from './IconButton';
import { PinnedBar } from './PinnedBar';
import { Text } from './Text';
import { useLocalizer } from './useLocalizer';

type Props = {
  /** A string, or a control such as the editable wall name. */
  title: string | ReactElement;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
};

export function Header({ title, actions }: Props): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  return (
    <PinnedBar style={styles.header}>
      <IconButton label={t('common.back')} icon={ChevronLeft} size={26} onPress={navigation.goBack} />
      <View style={styles.titleSlot}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </PinnedBar>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 56,
    padding: spacing.xs,
  },
  titleSlot: { flex: 1 },
  title: { textAlign: 'center', fontSize: 17 },
  actions: { flexDirection: 'row', minWidth: MIN_TOUCH_SIZE },
});
