import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { createMethodSection, describeOmissions } from '../../api/report';
import type { ScreenProps } from '../../navigation/routes';
import { AppIcon } from '../common/AppIcon';
import { RowGroup } from '../common/Card';
import { Header } from '../common/Header';
import { ActionRow, DisclosureRow, InfoRow } from '../common/Row';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { spacing } from '../theme';
import { DataCredits } from './DataCredits';
import { Paragraphs } from './Paragraphs';

const PRIVACY_FACTS = [
  { id: 'offline', icon: WifiOff },
  { id: 'noAccount', icon: EyeOff },
  { id: 'location', icon: MapPin },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const method = createMethodSection(localizer);
  const sections = [
    { ...method, items: [...method.items, t('about.humidityOverIce')] },
    describeOmissions(localizer),
    {
      title: t('about.modelLabelled.title'),
      items: [t('about.modelLabelled.values'), t('about.modelLabelled.labels')],
    },
  ];

  return (
    <Screen header={<Header title={t('about.title')} />}>
      <ScrollContent>
        <View style={styles.identity}>
          <AppIcon size={76} />
          <Text variant="figure" style={styles.name}>
            Dewline
          </Text>
          <Text variant="label" color="secondaryText">
            {t('about.version', { version })}
          </Text>
          <Text color="secondaryText" style={styles.tagline}>
            {t('about.tagline')}
          </Text>
        </View>
        <RowGroup title={t('about.privacy.title')}>
          {PRIVACY_FACTS.map(({ id, icon }) => (
            <InfoRow
              key={id}
              icon={icon}
              title={t(`about.privacy.${id}.title`)}
              description={t(`about.privacy.${id}.description`)}
            />
          ))}
        </RowGroup>
        <RowGroup title={t('about.howItWorks')}>
          {sections.map(({ title, items }, index) => (
            <DisclosureRow key={title} title={title} isInitiallyExpanded={index === 0}>
              <Paragraphs texts={items} />
            </DisclosureRow>
          ))}
        </RowGroup>
        <RowGroup>
          <DisclosureRow title={t('about.credits.title')}>
            <DataCredits />
          </DisclosureRow>
          <ActionRow title={t('about.licences.title')} onPress={() => navigation.navigate('Licences')} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.sm },
  name: { marginTop: spacing.md },
  tagline: { maxWidth: 300, marginTop: spacing.sm, textAlign: 'center' },
});
