import { useNavigation, usePreventRemove } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { PdfDetails } from '../../api/report/pdf';
import { selectSettings } from '../../api/store/settings';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card, RowGroup, SectionTitle } from '../common/Card';
import { Footer } from '../common/Footer';
import { Header } from '../common/Header';
import { InfoRow } from '../common/Row';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { TextField } from '../common/TextField';
import { useLocalizer } from '../common/useLocalizer';
import { useShowDialog } from '../common/useShowDialog';
import { useAppSelector } from '../common/useStore';
import { spacing } from '../theme';
import type { PdfSubject } from './createPdfFile';
import { PdfPreview } from './PdfPreview';
import { useSharePdf } from './useSharePdf';

const DETAIL_FIELDS: (keyof PdfDetails)[] = ['project', 'client', 'author'];
const MAX_DETAIL_LENGTH = 120;

export function PdfForm({ subject }: { subject: PdfSubject }): ReactElement {
  const { t, unitSystem } = useLocalizer();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const { reportAuthor } = useAppSelector(selectSettings);
  const [details, setDetails] = useState<PdfDetails>({ project: '', client: '', author: reportAuthor });
  const [exportedDetails, setExportedDetails] = useState(details);
  const { isRunning, hasFailed, sharePdf } = useSharePdf(subject, setExportedDetails);

  const hasUnexportedText = DETAIL_FIELDS.some(
    field => details[field].trim() !== '' && details[field] !== exportedDetails[field],
  );
  usePreventRemove(hasUnexportedText, ({ data }) =>
    showDialog({
      title: t('pdf.discard.title'),
      message: t('pdf.discard.message'),
      actions: [
        {
          label: t('pdf.discard.confirm'),
          isDestructive: true,
          onPress: () => navigation.dispatch(data.action),
        },
      ],
      dismissLabel: t('pdf.discard.keep'),
    }),
  );

  const footer = (
    <Footer>
      <View style={styles.footer}>
        {hasFailed && <Banner tone="error" title={t('pdf.failed.title')} message={t('pdf.failed.message')} />}
        <Button
          label={t(isRunning ? 'pdf.creating' : 'pdf.share')}
          icon={Share}
          isBusy={isRunning}
          onPress={() => {
            Keyboard.dismiss();
            sharePdf(details);
          }}
        />
      </View>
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
                onChangeText={text => setDetails(current => ({ ...current, [field]: text }))}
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

const styles = StyleSheet.create({ footer: { gap: spacing.md } });
