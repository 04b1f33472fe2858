import Archive from 'lucide-react-native/icons/archive';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { describeLastBackup } from '../../api/backup/describeBackup';
import type { Settings } from '../../api/storage/settings';
import { selectSettings, updateSettings } from '../../api/store/settings';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { Header } from '../common/Header';
import { ActionRow } from '../common/Row';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { LanguageChoice } from './LanguageChoice';
import { UnitChoice } from './UnitChoice';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const dispatch = useAppDispatch();
  const { lastBackupAt } = useAppSelector(selectSettings);
  const [unwrittenChanges, setUnwrittenChanges] = useState<Partial<Settings> | null>(null);

  /** Also writes the changes of an earlier call that failed. */
  function saveSettings(changes: Partial<Settings>): void {
    const allChanges = { ...unwrittenChanges, ...changes };
    dispatch(updateSettings(allChanges)).then(
      () => setUnwrittenChanges(null),
      () => setUnwrittenChanges(allChanges),
    );
  }

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollContent>
        {unwrittenChanges && (
          <Banner
            tone="error"
            title={t('settings.writeError.title')}
            message={t('settings.writeError.message')}
          >
            <Button size="small" label={t('common.retry')} onPress={() => saveSettings(unwrittenChanges)} />
          </Banner>
        )}
        <LanguageChoice onChange={language => saveSettings({ language })} />
        <UnitChoice onChange={unitSystem => saveSettings({ unitSystem })} />
        <RowGroup title={t('settings.data')}>
          <ActionRow
            icon={BrickWall}
            title={t('settings.materials')}
            onPress={() => navigation.navigate('Materials')}
          />
          <ActionRow
            icon={Archive}
            title={t('backup.title')}
            description={describeLastBackup(lastBackupAt, localizer)}
            onPress={() => navigation.navigate('Backup')}
          />
        </RowGroup>
        <RowGroup>
          <ActionRow icon={Info} title={t('about.title')} onPress={() => navigation.navigate('About')} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
