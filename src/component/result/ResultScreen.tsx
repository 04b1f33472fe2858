import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { selectAssessment, selectEditedWall } from '../../api/store/editor';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../common/Button';
import { DeferredContent } from '../common/DeferredContent';
import { Header } from '../common/Header';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { LocationPrompt } from '../editor/LocationPrompt';
import { MissingResult } from './MissingResult';
import { ResultContent } from './ResultContent';
import { ResultFooter } from './ResultFooter';
import { useFixFindings } from './useFixFindings';

function ResultTitle(): ReactElement {
  const { t } = useLocalizer();
  const name = useAppSelector(state => selectEditedWall(state).name);
  return (
    <>
      <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
        {t('result.title')}
      </Text>
      <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.title}>
        {name}
      </Text>
    </>
  );
}

export function ResultScreen({ navigation }: ScreenProps<'Result'>): ReactElement {
  const { t } = useLocalizer();
  const assessment = useAppSelector(selectAssessment);
  const findings = useFixFindings(assessment);

  if (!assessment) {
    return (
      <Screen header={<Header title={<ResultTitle />} />}>
        <MissingResult>
          <Button label={t('result.editLayers')} onPress={navigation.goBack} />
        </MissingResult>
      </Screen>
    );
  }

  const shareButton = (
    <IconButton
      label={t('result.sharePdf')}
      icon={Share}
      onPress={() => navigation.navigate('PdfReport', {})}
    />
  );
  return (
    <Screen
      header={<Header title={<ResultTitle />} actions={shareButton} />}
      footer={<ResultFooter findings={findings} />}
    >
      <DeferredContent>
        <ResultContent assessment={assessment} findings={findings} prompt={<LocationPrompt />} />
      </DeferredContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { textAlign: 'center' } });
