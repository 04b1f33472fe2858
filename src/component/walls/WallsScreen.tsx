import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { selectWalls } from '../../api/store/walls';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Footer } from '../common/Footer';
import { Screen } from '../common/Screen';
import { useScrollContentProps } from '../common/ScrollContent';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { WallCard } from './WallCard';
import { WallsHeader } from './WallsHeader';

export function WallsScreen({ navigation }: ScreenProps<'Walls'>): ReactElement {
  const { t } = useLocalizer();
  const walls = useAppSelector(selectWalls);
  return (
    <Screen
      header={<WallsHeader canCompare={walls.length >= 2} />}
      footer={
        <Footer variant="plain">
          <Button label={t('walls.newWall')} icon={Plus} onPress={() => navigation.navigate('Templates')} />
        </Footer>
      }
    >
      <FlatList
        {...useScrollContentProps()}
        data={walls}
        renderItem={({ item }) => <WallCard wall={item} />}
        ListEmptyComponent={<EmptyState title={t('walls.empty.title')} message={t('walls.empty.message')} />}
      />
    </Screen>
  );
}
