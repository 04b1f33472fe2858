import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { radius, spacing, useTheme } from '../theme';
import { TaskCard } from './TaskCard';
import type { ImportFileState } from './useImportFile';

type Props = { state: ImportFileState; onChooseFile(): void };

export function ImportCard({ state, onChooseFile }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <TaskCard
      icon={Download}
      color="accent"
      tint="accentTint"
      title={t('backup.import.title')}
      description={t('backup.import.intro')}
    >
      {state.status === 'refused' && (
        <Banner tone="error" title={t('backup.import.failed')} message={state.message} />
      )}
      {state.status === 'checking' ? (
        <CheckProgress progress={state.progress} />
      ) : (
        <Button
          label={t('backup.import.choose')}
          icon={FolderOpen}
          variant="secondary"
          onPress={onChooseFile}
        />
      )}
    </TaskCard>
  );
}

function CheckProgress({ progress }: { progress: number }): ReactElement {
  const { colors } = useTheme();
  const { t, formatQuantity } = useLocalizer();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('backup.import.checking')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={layoutStyles.wrappingRow}>
        <Text variant="label" style={layoutStyles.fill}>
          {t('backup.import.checking')}
        </Text>
        <Text variant="label" color="secondaryText" isTabular>
          {formatQuantity('percentage', progress, 0)}
        </Text>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.accentTint }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center', gap: spacing.sm, minHeight: 52 },
  bar: { height: 8, borderRadius: radius.pill },
});
