import { createContext, type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createLocalizer } from '../../api/i18n/createLocalizer';
import { i18n } from '../../api/i18n/i18n';
import type { Localizer } from '../../api/i18n/types';
import { selectLanguage, selectUnitSystem } from '../../api/store/settings';
import { useRequiredContext } from './useRequiredContext';
import { useAppSelector } from './useStore';

const LocalizerContext = createContext<Localizer | null>(null);

export function LocalizerProvider({ children }: { children: ReactNode }): ReactElement {
  const language = useAppSelector(selectLanguage);
  const unitSystem = useAppSelector(selectUnitSystem);
  const { t } = useTranslation(undefined, { i18n, lng: language });
  const localizer = useMemo(
    () => ({ ...createLocalizer(language, unitSystem), t }),
    [language, unitSystem, t],
  );

  useEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return <LocalizerContext value={localizer}>{children}</LocalizerContext>;
}

/** Text, numbers and dates in the user's language and units. */
export function useLocalizer(): Localizer {
  return useRequiredContext(LocalizerContext, 'LocalizerProvider');
}
