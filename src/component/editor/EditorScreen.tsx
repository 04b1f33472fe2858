import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect } from 'react';
import { flushEdits } from '../../api/store/editor';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch } from '../common/useStore';
import { AirConditions } from './AirConditions';
import { ConditionChips } from './ConditionChips';
import { EditorHeader } from './EditorHeader';
import { LayerList } from './LayerList';
import { LocationPrompt } from './LocationPrompt';
import { ResultStrip } from './ResultStrip';

export function EditorScreen({ navigation }: ScreenProps<'Editor'>): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(flushEdits())),
    [navigation, dispatch],
  );
  return (
    <Screen header={<EditorHeader />} footer={<ResultStrip />}>
      <ScrollContent>
        <ConditionChips />
        <LocationPrompt />
        <AirConditions side="inside" />
        <LayerList />
        <AirConditions side="outside" />
        <Button
          label={t('editor.addLayer')}
          icon={Plus}
          variant="secondary"
          onPress={() => navigation.navigate('Layer', {})}
        />
      </ScrollContent>
    </Screen>
  );
}
