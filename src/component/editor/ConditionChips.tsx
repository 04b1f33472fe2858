import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SEPARATOR } from '../../api/report/formatFigures';
import { selectEditedWall } from '../../api/store/editor';
import { getLocationLabel } from '../../api/wall/location';
import { Chip } from '../common/Chip';
import { layoutStyles } from '../common/layoutStyles';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { ROOM_ICONS } from '../room/roomIcons';

/** The open wall's location and room, each leading to its screen. */
export function ConditionChips(): ReactElement {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const location = useAppSelector(state => selectEditedWall(state).location);
  const hasOwnClimate = useAppSelector(state => selectEditedWall(state).climateOverride !== undefined);
  const room = useAppSelector(state => selectEditedWall(state).room);
  const isNarrowLayout = useIsNarrowLayout();
  const { t, formatQuantity } = localizer;

  const locationParts = [
    getLocationLabel(location, localizer),
    hasOwnClimate ? t('editor.ownClimate') : formatQuantity('elevation', location.elevationM),
  ];
  const roomParts = [t(`catalog.room.${room.typeId}`), formatQuantity('temperature', room.tempC)];

  return (
    <View style={layoutStyles.wrappingRow}>
      <Chip
        icon={MapPin}
        label={isNarrowLayout && !hasOwnClimate ? locationParts[0] : locationParts.join(SEPARATOR)}
        accessibilityLabel={t('editor.locationChip', { value: locationParts.join(', ') })}
        onPress={() => navigation.navigate('Climate')}
      />
      <Chip
        icon={ROOM_ICONS[room.typeId]}
        label={isNarrowLayout ? roomParts[0] : roomParts.join(SEPARATOR)}
        accessibilityLabel={t('editor.roomChip', { value: roomParts.join(', ') })}
        onPress={() => navigation.navigate('Room')}
      />
    </View>
  );
}
