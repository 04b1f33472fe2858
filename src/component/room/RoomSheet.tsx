import type { ReactElement } from 'react';
import { getColdestMonth, getIndoorClimate } from '../../api/calculation';
import { SEPARATOR } from '../../api/report/formatFigures';
import { editWall, selectEditedWall } from '../../api/store/editor';
import { LIMITS } from '../../api/wall/limits';
import { getWallClimate } from '../../api/wall/location';
import {
  changeRoomTemperature,
  changeRoomType,
  getRoomType,
  resolveRoom,
  ROOM_TYPES,
} from '../../api/wall/roomTypes';
import type { WallRoom } from '../../api/wall/types';
import { Card, RowGroup } from '../common/Card';
import { FieldRow } from '../common/FieldRow';
import { QuantityField } from '../common/QuantityField';
import { ChoiceRow } from '../common/Row';
import { ScrollContent } from '../common/ScrollContent';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useIsTextOnlyLayout } from '../common/useIsTextOnlyLayout';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { VerdictFooter } from '../common/VerdictFooter';
import { ROOM_ICONS } from './roomIcons';

export function RoomSheet(): ReactElement {
  const { t, formatMonth, formatQuantity } = useLocalizer();
  const dispatch = useAppDispatch();
  const isNarrowLayout = useIsNarrowLayout();
  const isTextOnlyLayout = useIsTextOnlyLayout();
  const wall = useAppSelector(selectEditedWall);
  const { room } = wall;
  const climate = getWallClimate(wall);
  const coldestMonth = getColdestMonth(climate);
  const month = formatMonth(coldestMonth);

  function formatWinterRh(candidateRoom: WallRoom): string {
    return formatQuantity(
      'percentage',
      getIndoorClimate(resolveRoom(candidateRoom), climate[coldestMonth - 1]).rh,
    );
  }

  function editRoom(editedRoom: WallRoom, undoKey?: string): void {
    dispatch(editWall({ room: editedRoom }, undoKey));
  }

  function renderRoomType({ id, humidityClass }: (typeof ROOM_TYPES)[number]): ReactElement {
    const changedRoom = changeRoomType(room, id);
    const className = t('room.humidityClass', { humidityClass });
    const temperature = formatQuantity('temperature', changedRoom.tempC);
    const humidity = formatWinterRh({ ...changedRoom, measuredRh: undefined });
    // The narrow layout has no space for a column of values.
    const texts = isNarrowLayout
      ? { description: `${className}\n${temperature}${SEPARATOR}${humidity}` }
      : { description: className + SEPARATOR + temperature, value: humidity };
    return (
      <ChoiceRow
        key={id}
        icon={isTextOnlyLayout ? undefined : ROOM_ICONS[id]}
        title={t(`catalog.room.${id}`)}
        {...texts}
        isSelected={id === room.typeId}
        onPress={() => editRoom(changedRoom)}
      />
    );
  }

  return (
    <Sheet title={t('room.title')} footer={<VerdictFooter />}>
      <ScrollContent>
        <Text variant="caption" color="secondaryText">
          {t('room.hint', { month })}
        </Text>
        <RowGroup label={t('room.types')} role="radiogroup">
          {ROOM_TYPES.map(renderRoomType)}
        </RowGroup>
        <Card>
          <FieldRow>
            <QuantityField
              label={t('room.temperature')}
              quantity="temperature"
              range={LIMITS.roomTempC}
              value={room.tempC}
              onChange={(tempC, undoKey) => editRoom(changeRoomTemperature(room, tempC), undoKey)}
            />
            <QuantityField
              label={t('room.measuredRh')}
              placeholder={t('room.optional')}
              quantity="percentage"
              range={LIMITS.measuredRh}
              value={room.measuredRh}
              onChange={(measuredRh, undoKey) => editRoom({ ...room, measuredRh }, undoKey)}
              onClear={undoKey => editRoom({ ...room, measuredRh: undefined }, undoKey)}
            />
          </FieldRow>
          <Text variant="caption" color="secondaryText">
            {room.measuredRh === undefined
              ? t('room.summary', {
                  humidityClass: getRoomType(room.typeId).humidityClass,
                  humidity: formatWinterRh(room),
                  month,
                })
              : t('room.measuredSummary', { humidity: formatWinterRh(room), month })}
          </Text>
        </Card>
      </ScrollContent>
    </Sheet>
  );
}
