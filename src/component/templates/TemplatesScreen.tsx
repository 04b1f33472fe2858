import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openNewWall } from '../../api/store/newWall';
import { TEMPLATE_IDS } from '../../api/wall/templates';
import type { TemplateId } from '../../api/wall/types';
import type { ScreenProps } from '../../navigation/routes';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch } from '../common/useStore';
import { spacing } from '../theme';
import { TemplateCard } from './TemplateCard';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const cellStyle = useIsNarrowLayout() ? styles.fullCell : styles.halfCell;

  function openTemplate(templateId?: TemplateId): void {
    // The second tap of a double tap arrives after this screen has been replaced.
    if (!navigation.isFocused()) {
      return;
    }
    const name = t(templateId ? `catalog.template.${templateId}.name` : 'walls.templates.blankWallName');
    dispatch(openNewWall(name, templateId));
    navigation.replace('Editor');
  }

  return (
    <Screen header={<Header title={t('walls.newWall')} />}>
      <ScrollContent>
        <Text color="secondaryText">{t('walls.templates.intro')}</Text>
        <View style={styles.grid}>
          {[...TEMPLATE_IDS, undefined].map(templateId => (
            <View key={templateId ?? 'blank'} style={cellStyle}>
              <TemplateCard templateId={templateId} onPress={() => openTemplate(templateId)} />
            </View>
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  halfCell: { flexGrow: 1, width: '40%' },
  fullCell: { width: '100%' },
});
