import type { ReactElement } from 'react';
import { type Language, LANGUAGES } from '../../api/i18n/language';
import { selectDeviceLanguage, selectSettings } from '../../api/store/settings';
import { RowGroup } from '../common/Card';
import { ChoiceRow } from '../common/Row';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';

/** Never translated, so that a reader finds their language whichever one is set. */
const NATIVE_NAMES: Record<Language, string> = { en: 'English', de: 'Deutsch', ro: 'Română' };

/** `onChange` receives null to follow the device. */
export function LanguageChoice({ onChange }: { onChange(language: Language | null): void }): ReactElement {
  const { t } = useLocalizer();
  const chosenLanguage = useAppSelector(selectSettings).language;
  const deviceLanguage = useAppSelector(selectDeviceLanguage);
  return (
    <RowGroup role="radiogroup" title={t('settings.language')}>
      <ChoiceRow
        title={t('settings.deviceLanguage')}
        description={NATIVE_NAMES[deviceLanguage]}
        isSelected={chosenLanguage === null}
        onPress={() => onChange(null)}
      />
      {LANGUAGES.map(language => (
        <ChoiceRow
          key={language}
          title={NATIVE_NAMES[language]}
          isSelected={chosenLanguage === language}
          onPress={() => onChange(language)}
        />
      ))}
    </RowGroup>
  );
}
