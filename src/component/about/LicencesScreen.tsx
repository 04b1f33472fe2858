import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { type LicenceList, loadLicenceList } from '../../api/licences';
import { Button } from '../common/Button';
import { CardSegment } from '../common/CardSegment';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { layoutStyles } from '../common/layoutStyles';
import { DisclosureRow } from '../common/Row';
import { Screen } from '../common/Screen';
import { ScrollFrame } from '../common/ScrollFrame';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { spacing, useTheme } from '../theme';
import { Paragraphs } from './Paragraphs';

export function LicencesScreen(): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const [list, setList] = useState<LicenceList | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (list === 'loading') {
      loadLicenceList().then(setList, () => setList('failed'));
    }
  }, [list]);

  return (
    <Screen header={<Header title={t('about.licences.title')} />}>
      {list === 'loading' && (
        <ActivityIndicator
          accessible
          // ActivityIndicator does not convert aria-label on a phone.
          accessibilityLabel={t('about.licences.loading')}
          color={colors.accent}
          style={layoutStyles.fill}
        />
      )}
      {list === 'failed' && (
        <EmptyState
          icon={FileText}
          title={t('about.licences.title')}
          message={t('about.licences.loadFailed')}
        >
          <Button label={t('common.retry')} onPress={() => setList('loading')} />
        </EmptyState>
      )}
      {typeof list === 'object' && <PackageList {...list} />}
    </Screen>
  );
}

function PackageList({ packages, paragraphs }: LicenceList): ReactElement {
  const { t } = useLocalizer();
  return (
    <ScrollFrame>
      {scrollProps => (
        <FlatList
          {...scrollProps}
          data={packages}
          initialNumToRender={14}
          ListHeaderComponent={
            <Text color="secondaryText" style={styles.intro}>
              {t('about.licences.intro')}
            </Text>
          }
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === packages.length - 1}>
              <View style={styles.row}>
                <DisclosureRow title={item.name} description={item.licence}>
                  <Paragraphs
                    texts={item.paragraphIndices.map(paragraphIndex => paragraphs[paragraphIndex])}
                  />
                </DisclosureRow>
              </View>
            </CardSegment>
          )}
        />
      )}
    </ScrollFrame>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg },
});
