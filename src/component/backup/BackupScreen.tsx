import { type ReactElement, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { useShowToast } from '../common/Toast';
import { useLocalizer } from '../common/useLocalizer';
import { ExportCard } from './ExportCard';
import { ImportCard } from './ImportCard';
import { ImportPreview } from './ImportPreview';
import { useImportFile } from './useImportFile';

export function BackupScreen(): ReactElement {
  const { t } = useLocalizer();
  const { state, chooseFile, reset } = useImportFile();
  const showToast = useShowToast();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  function startImport(): void {
    // The toast of an earlier export would read as the outcome of this import.
    showToast(null);
    chooseFile();
  }

  function revealRefusal(): void {
    if (state.status === 'refused') {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  if (state.status === 'planned') {
    return <ImportPreview fileName={state.fileName} plan={state.plan} onClose={reset} />;
  }
  return (
    <Screen header={<Header title={t('backup.title')} />}>
      <ScrollContent ref={scrollViewRef} onContentSizeChange={revealRefusal}>
        <ExportCard isDisabled={state.status === 'checking'} />
        <ImportCard state={state} onChooseFile={startImport} />
      </ScrollContent>
    </Screen>
  );
}
