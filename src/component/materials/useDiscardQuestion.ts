import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useLocalizer } from '../common/useLocalizer';
import { useShowDialog } from '../common/useShowDialog';

/** Asks before the screen closes while it holds unsaved input. */
export function useDiscardQuestion(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const showDialog = useShowDialog();

  usePreventRemove(hasUnsavedInput, ({ data }) =>
    showDialog({
      title: t('materials.discard.title'),
      message: t('materials.discard.message'),
      actions: [
        {
          label: t('materials.discard.confirm'),
          isDestructive: true,
          onPress: () => navigation.dispatch(data.action),
        },
      ],
      dismissLabel: t('materials.discard.dismiss'),
    }),
  );
}
