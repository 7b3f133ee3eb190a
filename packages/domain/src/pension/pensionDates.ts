import { addDays, addMonths, type IsoDate, type IsoMonth } from '../core/dates';

const TEN_WEEK_DAY_COUNT = 70;

/** Returns the starting year of the pension year (1 April to 31 March) that contains a date or a month. */
export function getPensionYear(date: IsoDate): number {
  const year = Number(date.slice(0, 4));
  return date.slice(5, 7) >= '04' ? year : year - 1;
}

/** Returns the last day on which work done on `dateWorked` can be pensioned. */
export function getTenWeekDeadline(dateWorked: IsoDate): IsoDate {
  return addDays(dateWorked, TEN_WEEK_DAY_COUNT);
}

/** Returns the earliest date of work that can still be pensioned on `today`. */
export function getOldestPensionableDate(today: IsoDate): IsoDate {
  return addDays(today, -TEN_WEEK_DAY_COUNT);
}

export function getFormBDueDate(month: IsoMonth): IsoDate {
  return `${addMonths(month, 1)}-07`;
}
