import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { FlatList, Keyboard, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { getCountryName, searchCities } from '../../api/climate/cities';
import type { City } from '../../api/climate/types';
import { SEPARATOR } from '../../api/report/formatFigures';
import { createCityLocation } from '../../api/wall/location';
import { Button } from '../common/Button';
import { SectionTitle } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { layoutStyles } from '../common/layoutStyles';
import { ChoiceRow } from '../common/Row';
import { renderKeyboardAwareScrollView } from '../common/ScrollContent';
import { ScrollFrame } from '../common/ScrollFrame';
import { SearchField } from '../common/SearchField';
import { useLocalizer } from '../common/useLocalizer';
import { CardSegment } from '../common/CardSegment';
import { spacing } from '../theme';
import { ClimateCard } from './ClimateCard';
import type { LocationCallbacks } from './useLocationRequest';

type Props = Pick<LocationCallbacks, 'onLocation'> & { selectedCityId?: string; onEnterCoordinates(): void };

export function CityTab({ selectedCityId, onLocation, onEnterCoordinates }: Props): ReactElement {
  const { t, language, formatQuantity } = useLocalizer();
  const listRef = useRef<FlatList<City>>(null);
  const [query, setQuery] = useState('');
  const cities = useMemo(() => searchCities(query, language), [query, language]);

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function selectCity(city: City): void {
    Keyboard.dismiss();
    changeQuery('');
    onLocation(createCityLocation(city));
  }

  function renderCity({ item: city, index }: ListRenderItemInfo<City>): ReactElement {
    const region = [city.state, getCountryName(city.country, language)].filter(Boolean).join(', ');
    return (
      <CardSegment isFirst={index === 0} isLast={index === cities.length - 1}>
        <View style={styles.row}>
          <ChoiceRow
            title={city.names[language]}
            description={[region, formatQuantity('elevation', city.elevationM)].join(SEPARATOR)}
            isSelected={city.id === selectedCityId}
            onPress={() => selectCity(city)}
          />
        </View>
      </CardSegment>
    );
  }

  const header = (
    <View style={styles.header}>
      <ClimateCard />
      <SectionTitle>{t('climate.city.all')}</SectionTitle>
    </View>
  );
  const noMatch = (
    <EmptyState
      icon={SearchX}
      title={t('climate.city.noMatch.title')}
      message={t('climate.city.noMatch.message')}
    >
      <Button label={t('climate.city.noMatch.action')} variant="secondary" onPress={onEnterCoordinates} />
    </EmptyState>
  );

  return (
    <>
      <View style={[layoutStyles.column, styles.search]}>
        <SearchField label={t('climate.city.search')} query={query} onChange={changeQuery} />
      </View>
      <ScrollFrame>
        {scrollProps => (
          <FlatList
            {...scrollProps}
            ref={listRef}
            data={cities}
            renderItem={renderCity}
            renderScrollComponent={renderKeyboardAwareScrollView}
            windowSize={5}
            ListHeaderComponent={query.trim() === '' ? header : null}
            ListEmptyComponent={noMatch}
          />
        )}
      </ScrollFrame>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  header: { gap: spacing.sm },
  row: { paddingHorizontal: spacing.lg },
});
