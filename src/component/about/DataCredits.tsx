import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CLIMATE_PERIOD } from '../../api/climate';
import { SEPARATOR } from '../../api/report/formatFigures';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';

/** The sources of docs/data.md, each with its use and licence. */
export function DataCredits(): ReactElement {
  const { t } = useLocalizer();
  const credits = [
    ['TerraClimate (Abatzoglou et al. 2018)', t('about.credits.climate', { period: CLIMATE_PERIOD }), 'CC0'],
    ['ETOPO 2022 (NOAA)', t('about.credits.terrain'), t('about.credits.publicDomain')],
    ['WMO Climatological Standard Normals (WMO, NOAA NCEI)', t('about.credits.stations')],
    ['CLIMAT (Deutscher Wetterdienst)', t('about.credits.stations'), 'CC BY 4.0'],
    ['GeoNames', t('about.credits.cities'), 'CC BY 4.0'],
    ['Unicode CLDR', t('about.credits.countries'), 'Unicode License'],
  ];
  return (
    <>
      {credits.map(([source, ...details]) => (
        <View key={source}>
          <Text variant="label">{source}</Text>
          <Text variant="caption" color="secondaryText">
            {details.join(SEPARATOR)}
          </Text>
        </View>
      ))}
    </>
  );
}
