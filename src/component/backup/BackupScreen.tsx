import type { ReactElement } from 'react';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';

export function BackupScreen(): ReactElement {
  return <Screen header={<Header title="Backup" />}>{null}</Screen>;
}
