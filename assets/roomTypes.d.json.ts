import type { RoomType } from '../src/api/wall/roomTypes';
import type { RoomTypeId } from '../src/api/wall/types';

// TypeScript widens JSON literals to `string` and `number`. roomTypes.test.ts checks every entry.
declare const roomTypes: Record<RoomTypeId, RoomType>;
export default roomTypes;
