import type { ReactElement } from 'react';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';

export function AboutScreen(): ReactElement {
  return <Screen header={<Header title="About" />}>{null}</Screen>;
}
