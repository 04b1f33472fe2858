import type { ReactElement } from 'react';
import type { Localizer } from '../../api/i18n/types';
import { describeTerm } from '../../api/report';
import { TermButton } from '../common/TermButton';
import { useLocalizer } from '../common/useLocalizer';

export type Figure = 'lambda' | 'mu' | 'sd';

/** "Thermal conductivity λ", or "R per inch" in US units. */
export function getFigureLabel(figure: Figure, { t, unitSystem }: Localizer): string {
  return t(`materials.figure.${unitSystem}.${figure}`);
}

export function FigureTermButton({ figure }: { figure: Figure }): ReactElement {
  const localizer = useLocalizer();
  return (
    <TermButton term={getFigureLabel(figure, localizer)} explanation={describeTerm(figure, localizer)} />
  );
}
