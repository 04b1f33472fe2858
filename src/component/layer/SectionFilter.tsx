import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Localizer } from '../../api/i18n/types';
import { MATERIAL_SECTION_IDS, type MaterialSectionId } from '../../api/material/materialSections';
import { Chip } from '../common/Chip';
import { useLocalizer } from '../common/useLocalizer';
import { spacing, useIsWideLayout } from '../theme';

export function getSectionName(id: MaterialSectionId, { t }: Localizer): string {
  return id === 'custom' ? t('materials.title') : t(`catalog.category.${id}`);
}

type Props = {
  /** Null shows all sections. */
  sectionId: MaterialSectionId | null;
  onChange(sectionId: MaterialSectionId | null): void;
};

export function SectionFilter({ sectionId, onChange }: Props): ReactElement {
  const localizer = useLocalizer();
  const isWideLayout = useIsWideLayout();
  const chips = [null, ...MATERIAL_SECTION_IDS].map(id => (
    <Chip
      key={id}
      label={id === null ? localizer.t('layer.choice.all') : getSectionName(id, localizer)}
      isSelected={id === sectionId}
      onPress={() => onChange(id)}
    />
  ));

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={localizer.t('layer.choice.filter')}
      keyboardShouldPersistTaps="handled"
      // A mouse needs the scroll bar to scroll sideways.
      showsHorizontalScrollIndicator={isWideLayout}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll through the gutter, to the edge of the sheet.
  scrollView: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
