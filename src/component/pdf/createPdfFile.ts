import { createFileName } from '../../api/backup/fileName';
import type { PdfOptions } from '../../api/report/pdf';
import type { OutgoingFile, Services } from '../../api/services';
import type { Wall } from '../../api/wall/types';
import { lightColors } from '../theme';

export type PdfSubject = { kind: 'wall'; wall: Wall } | { kind: 'comparison'; walls: Wall[] };

type Options = Pick<PdfOptions, 'catalog' | 'localizer' | 'details'>;

function createPdfAttachment(name: string, content: string): OutgoingFile {
  return { name: createFileName(name, 'pdf'), mimeType: 'application/pdf', content, encoding: 'base64' };
}

export async function createPdfFile(
  subject: PdfSubject,
  options: Options,
  services: Services,
): Promise<OutgoingFile> {
  // The generator loads with the first report, not at start-up.
  const [{ createComparisonPdf, createWallPdf }, regular, semiBold] = await Promise.all([
    import('../../api/report/pdf'),
    services.readFontBase64('Inter-Regular.ttf'),
    services.readFontBase64('Inter-SemiBold.ttf'),
  ]);
  const pdfOptions = { ...options, now: new Date(), fonts: { regular, semiBold }, colors: lightColors };

  if (subject.kind === 'comparison') {
    const { walls } = subject;
    const name = `${options.localizer.t('report.comparison.title')} - ${walls[0].name}`;
    return createPdfAttachment(name, await createComparisonPdf({ ...pdfOptions, walls }));
  }
  const { wall } = subject;
  return createPdfAttachment(wall.name, await createWallPdf({ ...pdfOptions, wall }));
}
