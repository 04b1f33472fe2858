import type { MonthProfile } from '../../calculation/types';
import type { Localizer } from '../../i18n/types';
import { getWetZones, type WetPoint } from './wetZones';

function describeZone(zone: WetPoint[], { t, formatQuantity }: Localizer): string {
  const depth = formatQuantity('thickness', zone[0].depthMm);
  return zone.length === 1
    ? t('drawing.summary.wetPlane', { depth })
    : t('drawing.summary.wetZone', {
        depth,
        endDepth: formatQuantity('thickness', zone[zone.length - 1].depthMm),
      });
}

/** The profile drawing in words, for screen readers. */
export function describeProfile(profile: MonthProfile, localizer: Localizer): string {
  const { t, formatMonth, formatQuantity } = localizer;
  const temperatures = t('drawing.summary.profile', {
    month: formatMonth(profile.month),
    indoor: formatQuantity('temperature', profile.indoorAir.tempC),
    outdoor: formatQuantity('temperature', profile.outdoorAir.tempC),
  });
  const zones = getWetZones(profile).map(zone => describeZone(zone, localizer));
  return [temperatures, ...(zones.length > 0 ? zones : [t('drawing.summary.noWetPlane')])].join(' ');
}
