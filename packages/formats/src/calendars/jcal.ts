import ICAL from 'ical.js';

// jCal (RFC 7265) is what ical.js parses a file into. Reading it directly avoids a wrapper object per property,
// and keeps the text of times that ical.js would decode in the wrong zone or reject.

export type JcalProperty = [name: string, parameters: Record<string, unknown>, type: string, ...values: unknown[]];
export type JcalComponent = [name: string, properties: JcalProperty[], subcomponents: JcalComponent[]];

/** Properties that an import never reads. They make up most of a Google or Outlook export. */
const UNUSED_PROPERTY_PATTERN = /^(ATTACH|ATTENDEE|CREATED|DESCRIPTION|DTSTAMP|LAST-MODIFIED|ORGANIZER|X-ALT-DESC)[:;]/;

/**
 * Drops unused properties, and the trailing spaces that ical.js would read as part of a value.
 * A space before a fold is content.
 */
function normalizeLines(text: string): string {
  const unfoldedText = text.replace(/(\r\n?|\n)[ \t]/g, '');
  return unfoldedText
    .split(/[\r\n]+/)
    .filter(line => !UNUSED_PROPERTY_PATTERN.test(line))
    .map(line => line.trim())
    .join('\r\n');
}

/** Returns every VCALENDAR in `text`. Throws ical.js's own errors for malformed lines. */
export function parseCalendars(text: string): JcalComponent[] {
  // ICAL.parse returns one component or a list of them, depending on the count. A wrapper makes it always one.
  const file = ICAL.parse(`BEGIN:VCALENDAR\r\n${normalizeLines(text)}\r\nEND:VCALENDAR`) as JcalComponent;
  // A surplus END closes the wrapper early, and the result is then a list.
  if (file[0] !== 'vcalendar') throw new Error('an END line has no matching BEGIN');
  return listSubcomponents(file, 'vcalendar');
}

export function listSubcomponents(component: JcalComponent, name: string): JcalComponent[] {
  return component[2].filter(subcomponent => subcomponent[0] === name);
}

export function listProperties(component: JcalComponent, name: string): JcalProperty[] {
  return component[1].filter(property => property[0] === name);
}

export function findProperty(component: JcalComponent, name: string): JcalProperty | undefined {
  return component[1].find(property => property[0] === name);
}

/** Returns the first value of `property` as an instance of its ical.js class, such as `ICAL.Recur`. */
export function decodeValue(property: JcalProperty | undefined): unknown {
  return property && new ICAL.Property(property).getFirstValue();
}

/** Returns the text of the property `name` on one line, or an empty string. */
export function readText(component: JcalComponent, name: string): string {
  const value = findProperty(component, name)?.[3];
  return typeof value === 'string' ? value.replace(/\s+/g, ' ').trim() : '';
}
