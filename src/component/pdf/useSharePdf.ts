import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { PdfDetails } from '../../api/report/pdf';
import { selectCatalog } from '../../api/store/materials';
import { updateSettings } from '../../api/store/settings';
import { useShowToast } from '../common/Toast';
import { useAsyncAction } from '../common/useAsyncAction';
import { useLocalizer } from '../common/useLocalizer';
import { useServices } from '../common/useServices';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { createPdfFile, type PdfSubject } from './createPdfFile';

type PdfSharing = { isRunning: boolean; hasFailed: boolean; sharePdf(details: PdfDetails): Promise<void> };

/** Remembers the author, makes the PDF and shares it. `onShared` is not called after a cancellation. */
export function useSharePdf(subject: PdfSubject, onShared: (details: PdfDetails) => void): PdfSharing {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const services = useServices();
  const showToast = useShowToast();
  const catalog = useAppSelector(selectCatalog);
  const [hasFailed, setHasFailed] = useState(false);

  const { isRunning, run } = useAsyncAction(
    async (details: PdfDetails) => {
      setHasFailed(false);
      await dispatch(updateSettings({ reportAuthor: details.author.trim() })).catch(() =>
        showToast({ message: localizer.t('pdf.authorNotSaved') }),
      );
      const file = await createPdfFile(subject, { catalog, localizer, details }, services);
      // No share sheet opens over another screen.
      if (navigation.isFocused() && (await services.shareFile(file)) !== 'cancelled') {
        onShared(details);
      }
    },
    () => setHasFailed(true),
  );

  return { isRunning, hasFailed, sharePdf: run };
}
