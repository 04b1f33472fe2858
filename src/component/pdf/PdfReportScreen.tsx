import type { ReactElement } from 'react';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';

export function PdfReportScreen(): ReactElement {
  return <Screen header={<Header title="PdfReport" />}>{null}</Screen>;
}
