import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { selectAssessment } from '../../api/store/editor';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../common/Button';
import { Header } from '../common/Header';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { LocationPrompt } from '../editor/LocationPrompt';
import { MissingResult } from './MissingResult';
import { ResultContent } from './ResultContent';
import { ResultFooter } from './ResultFooter';
import { useFixFindings } from './useFixFindings';

export function ResultScreen({ navigation }: ScreenProps<'Result'>): ReactElement {
  const { t } = useLocalizer();
  const assessment = useAppSelector(selectAssessment);
  const findings = useFixFindings(assessment);

  if (!assessment) {
    return (
      <Screen header={<Header title={t('result.title')} />}>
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
      header={<Header title={t('result.title')} actions={shareButton} />}
      footer={<ResultFooter findings={findings} />}
    >
      <ResultContent assessment={assessment} findings={findings} prompt={<LocationPrompt />} />
    </Screen>
  );
}
