import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../common/Banner';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { spacing } from '../theme';

/** Names the stored walls, materials and settings that failed validation. */
export function UnreadableDataNotice(): ReactElement | null {
  const { t } = useLocalizer();
  const wallCount = useAppSelector(state => state.walls.unreadableCount);
  const materialCount = useAppSelector(state => state.materials.unreadableCount);
  const hasSettingsError = useAppSelector(state => state.settings.hasReadError);

  const sentences = [
    wallCount > 0 && t('walls.unreadable.walls', { count: wallCount }),
    materialCount > 0 && t('walls.unreadable.materials', { count: materialCount }),
    hasSettingsError && t('walls.unreadable.settings'),
  ].filter(Boolean);
  if (sentences.length === 0) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Banner tone="warning" message={[...sentences, t('walls.unreadable.nothingDeleted')].join(' ')} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
