import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { selectLoadedWallCount } from '../../api/store/walls';
import type { Wall } from '../../api/wall/types';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { Screen } from '../common/Screen';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { MIN_COMPARED_COUNT } from '../compare/useWallSelection';
import { NoWalls } from './NoWalls';
import { UnreadableDataNotice } from './UnreadableDataNotice';
import { WallCard } from './WallCard';
import { WallList } from './WallList';
import { WallsHeader } from './WallsHeader';

function renderWall({ item }: ListRenderItemInfo<Wall>): ReactElement {
  return <WallCard wall={item} />;
}

export function WallsScreen({ navigation }: ScreenProps<'Walls'>): ReactElement {
  const { t } = useLocalizer();
  const canCompare = useAppSelector(state => selectLoadedWallCount(state) >= MIN_COMPARED_COUNT);
  const [query, setQuery] = useState('');

  function openTemplates(): void {
    // A query would hide the new wall on the way back.
    setQuery('');
    navigation.navigate('Templates');
  }

  return (
    <Screen
      header={<WallsHeader canCompare={canCompare} />}
      footer={
        <Footer variant="plain">
          <Button label={t('walls.newWall')} icon={Plus} onPress={openTemplates} />
        </Footer>
      }
    >
      <WallList
        query={query}
        onChangeQuery={setQuery}
        renderWall={renderWall}
        header={<UnreadableDataNotice />}
        emptyState={<NoWalls />}
      />
    </Screen>
  );
}
