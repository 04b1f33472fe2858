import type { Result } from '../calculation';
import { CLIMATE_PERIOD } from '../climate';
import type { Localizer } from '../i18n/types';
import { formatCoordinates, getLocationLabel } from '../wall/location';
import { getRoomType } from '../wall/roomTypes';
import type { Wall } from '../wall/types';
import type { Fact, Section } from './types';

export function createClimateSection(
  { location, climateOverride }: Wall,
  localizer: Localizer,
): Section<Fact> {
  const { t } = localizer;
  const label = getLocationLabel(location, localizer);
  const coordinates = formatCoordinates(location, localizer);
  const fullLabel = label === coordinates ? label : `${label} (${coordinates})`;
  return {
    title: t('report.climate.title'),
    items: [
      {
        label: t('report.climate.location'),
        value: location.isConfirmed ? fullLabel : t('report.climate.assumed', { location: fullLabel }),
      },
      {
        label: t('report.climate.elevation'),
        value: localizer.formatQuantity('elevation', location.elevationM),
      },
      {
        label: t('report.climate.source'),
        value: climateOverride
          ? t('report.climate.ownFigures')
          : t('report.climate.bundled', { period: CLIMATE_PERIOD }),
      },
    ],
  };
}

export function createRoomSection({ room }: Wall, result: Result, localizer: Localizer): Section<Fact> {
  const { t, formatQuantity } = localizer;
  const humidity =
    room.measuredRh === undefined
      ? t('report.room.assumedHumidity', {
          humidity: formatQuantity('percentage', result.months[result.coldestMonth - 1].indoorRh),
          month: localizer.formatMonth(result.coldestMonth),
        })
      : t('report.room.measuredHumidity', { humidity: formatQuantity('percentage', room.measuredRh) });
  return {
    title: t('report.room.title'),
    items: [
      { label: t('report.room.type'), value: t(`catalog.room.${room.typeId}`) },
      {
        label: t('report.room.humidityClass'),
        value: localizer.formatValue('count', getRoomType(room.typeId).humidityClass),
      },
      { label: t('report.room.temperature'), value: formatQuantity('temperature', room.tempC) },
      { label: t('report.room.humidity'), value: humidity },
    ],
  };
}
