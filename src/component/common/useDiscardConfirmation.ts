import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useLocalizer } from './useLocalizer';
import { useShowDialog } from './useShowDialog';

/**
 * Asks before the screen closes while `hasUnsavedText` is true. Returns the function that closes the
 * screen without asking, for use once the text is saved.
 */
export function useDiscardConfirmation(hasUnsavedText: boolean): () => void {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const { t } = useLocalizer();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    const closeScreen = (): void => navigation.dispatch(data.action);
    if (isSavedRef.current) {
      closeScreen();
      return;
    }
    showDialog({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      actions: [{ label: t('common.discard.confirm'), isDestructive: true, onPress: closeScreen }],
      dismissLabel: t('common.discard.keep'),
    });
  });

  return () => {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
