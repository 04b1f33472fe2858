import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { PinnedBar } from '../common/PinnedBar';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { spacing } from '../theme';

export function WallsHeader({ canCompare }: { canCompare: boolean }): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  return (
    <PinnedBar style={[layoutStyles.column, styles.header]}>
      <Text role="heading" variant="display" style={layoutStyles.fill}>
        {t('walls.title')}
      </Text>
      {canCompare && (
        <IconButton
          label={t('walls.compareWalls')}
          icon={Columns2}
          onPress={() => navigation.navigate('ComparePicker', {})}
        />
      )}
      <IconButton
        label={t('walls.settings')}
        icon={Settings}
        onPress={() => navigation.navigate('Settings')}
      />
    </PinnedBar>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
});
