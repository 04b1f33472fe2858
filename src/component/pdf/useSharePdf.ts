import { useNavigation } from '@react-navigation/native';
import type { PdfDetails } from '../../api/report/pdf';
import { selectCatalog } from '../../api/store/materials';
import { updateSettings } from '../../api/store/settings';
import { useShowToast } from '../common/Toast';
import { type AsyncAction, useAsyncAction } from '../common/useAsyncAction';
import { useLocalizer } from '../common/useLocalizer';
import { useServices } from '../common/useServices';
import { useShowDialog } from '../common/useShowDialog';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { createPdfFile, type PdfSubject } from './createPdfFile';

/** Remembers the author, makes the PDF and shares it. A failure opens a dialog. */
export function useSharePdf(subject: PdfSubject): AsyncAction<[PdfDetails]> {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const services = useServices();
  const showToast = useShowToast();
  const catalog = useAppSelector(selectCatalog);
  const showDialog = useShowDialog();

  return useAsyncAction(
    async (details: PdfDetails) => {
      await dispatch(updateSettings({ reportAuthor: details.author.trim() })).catch(() =>
        showToast({ message: localizer.t('pdf.authorNotSaved') }),
      );
      const file = await createPdfFile(subject, { catalog, localizer, details }, services);
      // No share sheet opens over another screen.
      if (navigation.isFocused()) {
        await services.shareFile(file);
      }
    },
    () => showDialog({ title: localizer.t('pdf.failed.title'), message: localizer.t('pdf.failed.message') }),
  );
}
