import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import type { PdfDetails } from '../../api/report/pdf';
import { pdfDetailsEdited } from '../../api/store/pdfDetails';
import { selectSettings } from '../../api/store/settings';
import { Button } from '../common/Button';
import { Card, RowGroup, SectionTitle } from '../common/Card';
import { Footer } from '../common/Footer';
import { Header } from '../common/Header';
import { InfoRow } from '../common/Row';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { TextField } from '../common/TextField';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import type { PdfSubject } from './createPdfFile';
import { PdfPreview } from './PdfPreview';
import { useSharePdf } from './useSharePdf';

const DETAIL_FIELDS: (keyof PdfDetails)[] = ['project', 'client', 'author'];
const MAX_DETAIL_LENGTH = 120;

export function PdfForm({ subject }: { subject: PdfSubject }): ReactElement {
  const { t, unitSystem } = useLocalizer();
  const dispatch = useAppDispatch();
  const { reportAuthor } = useAppSelector(selectSettings);
  const typedDetails = useAppSelector(state => state.pdfDetails);
  const details = { project: '', client: '', author: reportAuthor, ...typedDetails };
  const { isRunning, run: sharePdf } = useSharePdf(subject);

  const footer = (
    <Footer>
      <Button
        label={t(isRunning ? 'pdf.creating' : 'pdf.share')}
        icon={Share}
        isBusy={isRunning}
        onPress={() => {
          Keyboard.dismiss();
          sharePdf(details);
        }}
      />
    </Footer>
  );

  return (
    <Screen header={<Header title={t('pdf.title')} />} footer={footer}>
      <ScrollContent>
        <PdfPreview subject={subject} />
        <View>
          <SectionTitle>{t('pdf.details')}</SectionTitle>
          <Card>
            {DETAIL_FIELDS.map(field => (
              <TextField
                key={field}
                label={t(`drawing.pdf.${field}`)}
                hint={field === 'author' ? t('pdf.authorHint') : undefined}
                value={details[field]}
                onChangeText={text => dispatch(pdfDetailsEdited({ [field]: text }))}
                maxLength={MAX_DETAIL_LENGTH}
                autoCorrect={false}
              />
            ))}
          </Card>
        </View>
        <RowGroup>
          <InfoRow
            icon={ListChecks}
            title={t('pdf.contents')}
            description={t(`pdf.${subject.kind}Contents`)}
          />
          <InfoRow icon={FileText} title={t(`pdf.paper.${unitSystem}`)} description={t('pdf.paperHint')} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
