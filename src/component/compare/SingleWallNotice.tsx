import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { openWall } from '../../api/store/editor';
import { selectWalls } from '../../api/store/walls';
import type { Wall } from '../../api/wall/types';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { useOpenVariant } from '../editor/useOpenVariant';

/** Says that one wall is too few, and offers to open a variant of it in the editor. */
export function SingleWallNotice({
  navigation,
}: Pick<ScreenProps<'ComparePicker'>, 'navigation'>): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const openVariant = useOpenVariant();
  const wall = useAppSelector(state => selectWalls(state).at(0));

  function duplicateAsVariant(original: Wall): void {
    // A second tap, while the editor slides in, must not make a second variant.
    if (!navigation.isFocused()) {
      return;
    }
    dispatch(openWall(original));
    openVariant();
    navigation.popTo('Editor');
  }

  return (
    <EmptyState
      icon={Columns2}
      title={t('compare.picker.single.title')}
      message={t('compare.picker.single.message')}
    >
      {wall && <Button label={t('editor.menu.variant')} onPress={() => duplicateAsVariant(wall)} />}
    </EmptyState>
  );
}
