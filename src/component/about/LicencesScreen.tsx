import type { ReactElement } from 'react';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';

export function LicencesScreen(): ReactElement {
  return <Screen header={<Header title="Licences" />}>{null}</Screen>;
}
