import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Droplets from 'lucide-react-native/icons/droplets';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import { memo, type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPassing, type SafetyMargin, searchSafetyMargin } from '../../api/calculation';
import { describeSafetyMargin } from '../../api/report';
import type { Assessment } from '../../api/wall/assessment';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useSearch } from '../common/useSearch';
import { spacing, useTheme } from '../theme';
import { IconLine } from './IconLine';
import { SearchArea } from './SearchArea';

const FINDINGS_HEIGHT = 62;
const TITLE_HEIGHT = 30;

type Props = { assessment: Assessment };

function useSafetyMargin({ input }: Assessment): SafetyMargin | undefined {
  return useSearch(useCallback(() => searchSafetyMargin(input), [input]));
}

function MarginFindings({ margin, assessment }: Props & { margin: SafetyMargin }): ReactElement {
  const localizer = useLocalizer();
  const { humidity, colderYear, summer } = describeSafetyMargin(margin, assessment, localizer);
  return (
    <>
      {humidity !== null && <IconLine icon={Droplets} text={humidity} />}
      <IconLine icon={Snowflake} text={colderYear} />
      {summer !== null && <IconLine icon={Sun} text={summer} />}
    </>
  );
}

function CardContent({ margin, assessment }: Props & { margin: SafetyMargin }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const { title, warning } = describeSafetyMargin(margin, assessment, localizer);
  const suggestsMeasuring =
    !isPassing(assessment.result.verdict) &&
    margin.maxPassingRh !== null &&
    assessment.input.room.measuredRh === undefined;
  return (
    <>
      <View style={styles.titleRow}>
        {margin.isMarginal && <Icon icon={CircleAlert} color="acceptable" size={18} />}
        <Text
          role="heading"
          variant="heading"
          color={margin.isMarginal ? 'acceptable' : 'text'}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {warning !== null && <Text variant="label">{warning}</Text>}
      {suggestsMeasuring && <Text variant="label">{t('result.margin.nearMiss')}</Text>}
      <MarginFindings margin={margin} assessment={assessment} />
      {suggestsMeasuring && (
        <Button
          label={t('result.margin.enterHumidity')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('Room')}
        />
      )}
    </>
  );
}

/** For a wall that passes or only just fails. */
export const SafetyMarginCard = memo(function SafetyMarginCardView({ assessment }: Props): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const margin = useSafetyMargin(assessment);
  return (
    <Card style={margin?.isMarginal && { borderColor: colors.acceptableFill }}>
      <SearchArea
        searchingLabel={t('result.margin.searching')}
        estimatedHeight={TITLE_HEIGHT + FINDINGS_HEIGHT}
      >
        {margin && <CardContent margin={margin} assessment={assessment} />}
      </SearchArea>
    </Card>
  );
});

/** For a wall that clearly fails: the content of a disclosure row. */
export function SafetyMarginDetails({ assessment }: Props): ReactElement {
  const { t } = useLocalizer();
  const margin = useSafetyMargin(assessment);
  return (
    <SearchArea searchingLabel={t('result.margin.searching')} estimatedHeight={FINDINGS_HEIGHT}>
      {margin && <MarginFindings margin={margin} assessment={assessment} />}
    </SearchArea>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, minWidth: 0 },
});
