import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { useLocalizer } from './useLocalizer';
import { useShowDialog } from './useShowDialog';

type Props = { term: string; explanation: string };

/** Explains a technical term on a tap. */
export function TermButton({ term, explanation }: Props): ReactElement {
  const { t } = useLocalizer();
  const showDialog = useShowDialog();
  return (
    <IconButton
      label={t('common.explainTerm', { term })}
      icon={Info}
      color="secondaryText"
      size={18}
      onPress={() => showDialog({ title: term, message: explanation })}
    />
  );
}
