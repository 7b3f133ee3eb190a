import { tzOffset } from '@date-fns/tz';
import { convertFromUkTime } from '@locumfolio/domain';
import { memoize } from 'es-toolkit';
import ICAL from 'ical.js';
import { findIana } from 'windows-iana';
import { CalendarFileError } from './CalendarFileError';

/** Converts a clock reading, held as the epoch milliseconds of the same reading in UTC, to a real timestamp. */
export type TimeZone = (wallMs: number) => number;

const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** Also matches Outlook's display name, `(UTC+00:00) Dublin, Edinburgh, Lisbon, London`. */
const UK_ZONE_PATTERN = /\bLondon\b|^(GMT Standard Time|British Summer Time|BST|GB)$/i;
/** Some calendars prefix the IANA name, as in `/mozilla.org/20050126_1/Europe/Paris`. */
const VENDOR_PREFIX_PATTERN = /^\/(.*\/)?(?=(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/)/;

export const utcZone: TimeZone = wallMs => wallMs;

export const ukZone: TimeZone = wallMs => {
  const isoText = new Date(wallMs).toISOString();
  return convertFromUkTime(isoText.slice(0, 10), isoText.slice(11, 16)) + (wallMs % MINUTE_MS);
};

export function convertToIcalTime(wallMs: number): ICAL.Time {
  return ICAL.Time.fromDateTimeString(new Date(wallMs).toISOString().slice(0, 19));
}

function createNamedZone(zoneId: string): TimeZone {
  const ianaName = findIana(zoneId)[0] ?? zoneId.replace(VENDOR_PREFIX_PATTERN, '');
  const getOffsetMs = (timestamp: number) => {
    // tzOffset would read a display name such as `(UTC+01:00) Paris` as a fixed offset, which is wrong in summer.
    const offsetMinutes = ianaName.includes(' ') ? NaN : tzOffset(ianaName, new Date(timestamp));
    if (Number.isNaN(offsetMinutes)) {
      throw new CalendarFileError(
        `It uses a time zone, “${zoneId}”, that it does not define. Export it again in UK time.`,
      );
    }
    return offsetMinutes * MINUTE_MS;
  };
  // The offset depends on the instant, so a first estimate of the instant selects it.
  return wallMs => wallMs - getOffsetMs(wallMs - getOffsetMs(wallMs));
}

/** ical.js expands a definition's rules without any limit, so only yearly rules are safe to give it. */
function isUsableDefinition(definition: ICAL.Component): boolean {
  const observances = definition.getAllSubcomponents();
  return (
    observances.length > 0 &&
    observances.every(observance => {
      const rule = observance.getFirstPropertyValue('rrule');
      return !(rule instanceof ICAL.Recur) || rule.freq === 'YEARLY';
    })
  );
}

/** Returns a function that resolves a TZID of `calendar`: from its VTIMEZONE, or else as an IANA or Windows name. */
export function createZoneResolver(calendar: ICAL.Component): (zoneId: string) => TimeZone {
  return memoize((zoneId: string): TimeZone => {
    if (UK_ZONE_PATTERN.test(zoneId)) return ukZone;
    const definition = calendar
      .getAllSubcomponents('vtimezone')
      .find(component => component.getFirstPropertyValue('tzid') === zoneId);
    if (!definition || !isUsableDefinition(definition)) return createNamedZone(zoneId);
    const timezone = new ICAL.Timezone(definition);
    return wallMs => wallMs - timezone.utcOffset(convertToIcalTime(wallMs)) * 1000;
  });
}
