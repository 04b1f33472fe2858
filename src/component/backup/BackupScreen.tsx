import type { ReactElement } from 'react';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { useLocalizer } from '../common/useLocalizer';
import { ExportCard } from './ExportCard';
import { ImportCard } from './ImportCard';
import { ImportPreview } from './ImportPreview';
import { useImportFile } from './useImportFile';

export function BackupScreen(): ReactElement {
  const { t } = useLocalizer();
  const { state, chooseFile, reset } = useImportFile();

  if (state.status === 'planned') {
    return <ImportPreview fileName={state.fileName} plan={state.plan} onClose={reset} />;
  }
  return (
    <Screen header={<Header title={t('backup.title')} />}>
      <ScrollContent>
        <ExportCard isDisabled={state.status === 'checking'} />
        <ImportCard state={state} onChooseFile={chooseFile} />
      </ScrollContent>
    </Screen>
  );
}
