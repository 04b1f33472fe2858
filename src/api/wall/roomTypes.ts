import roomTypes from '../../../assets/roomTypes.json';
import type { HumidityClass, Room } from '../calculation/types';
import type { RoomTypeId, WallRoom } from './types';

type RoomType = { id: RoomTypeId; humidityClass: HumidityClass; defaultTempC: number };

/** In the order in which the room sheet lists them. */
export const ROOM_TYPES: readonly RoomType[] = Object.values(roomTypes);

export function getRoomType(id: RoomTypeId): RoomType {
  return roomTypes[id];
}

export function createRoom(typeId: RoomTypeId): WallRoom {
  return { typeId, tempC: getRoomType(typeId).defaultTempC, isTempEntered: false };
}

export function resolveRoom({ typeId, tempC, measuredRh }: WallRoom): Room {
  const { humidityClass } = getRoomType(typeId);
  return { humidityClass, tempC, ...(measuredRh !== undefined && { measuredRh }) };
}

/** Takes the default temperature of `typeId`, unless the user has entered a temperature. */
export function changeRoomType(room: WallRoom, typeId: RoomTypeId): WallRoom {
  return { ...room, typeId, tempC: room.isTempEntered ? room.tempC : getRoomType(typeId).defaultTempC };
}

/** A temperature other than the room type's default counts as entered, and outlasts a change of type. */
export function changeRoomTemperature(room: WallRoom, tempC: number): WallRoom {
  return { ...room, tempC, isTempEntered: tempC !== getRoomType(room.typeId).defaultTempC };
}
