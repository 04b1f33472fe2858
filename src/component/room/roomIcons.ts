import AirVent from 'lucide-react-native/icons/air-vent';
import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Sofa from 'lucide-react-native/icons/sofa';
import Warehouse from 'lucide-react-native/icons/warehouse';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import type { RoomTypeId } from '../../api/wall/types';
import type { IconComponent } from '../common/Icon';

export const ROOM_ICONS: Record<RoomTypeId, IconComponent> = {
  bedroom: BedDouble,
  livingRoom: Sofa,
  kitchen: CookingPot,
  bathroom: Bath,
  ventilatedHome: AirVent,
  office: Briefcase,
  store: Warehouse,
  indoorPool: WavesLadder,
};
