import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import type { IconComponent } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useTheme } from '../theme';

type Props = {
  icon: IconComponent;
  title: string;
  message: string;
  /** The technical cause, for a bug report. */
  detail?: string;
  actionLabel: string;
  onAction(): void;
};

export function FailureScreen({ icon, title, message, detail, actionLabel, onAction }: Props): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[layoutStyles.fill, { backgroundColor: colors.background }]}
    >
      <ScrollContent>
        <EmptyState icon={icon} title={title} message={message}>
          <Button label={actionLabel} onPress={onAction} />
        </EmptyState>
        {detail !== undefined && (
          <Text selectable variant="caption" color="secondaryText" style={styles.detail}>
            {t('startup.technicalDetails', { detail })}
          </Text>
        )}
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ detail: { textAlign: 'center' } });
