import moment from 'moment';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

/** A calendar day as `YYYY-MM-DD`. Such strings sort by date. */
export type LocalDate = string;

/** An instant, with the calendar day and time zone in which the learner saw it. */
export interface LocalTime {
  localDate: LocalDate;
  utcOffsetMinutes: number;
  createdAt: string;
}

/** `format` holds moment's tokens. A number skips moment's slow detection of a string's format. */
export const formatLocalDate = (date: LocalDate, format: string): string =>
  moment.utc(Date.parse(date)).format(format);

// Replaying a long history formats the same few hundred days tens of thousands of times.
const datesByDayIndex = new Map<number, LocalDate>();

const formatUtcDate = (timeMs: number): LocalDate => {
  const dayIndex = Math.floor(timeMs / MS_PER_DAY);
  let date = datesByDayIndex.get(dayIndex);
  if (!date) {
    date = new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
    datesByDayIndex.set(dayIndex, date);
  }
  return date;
};

export const addDays = (date: LocalDate, dayCount: number): LocalDate =>
  formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);

export const countDaysBetween = (start: LocalDate, end: LocalDate): number =>
  Math.round((Date.parse(end) - Date.parse(start)) / MS_PER_DAY);

export const getDateAtOffset = (instant: string, utcOffsetMinutes: number): LocalDate =>
  formatUtcDate(Date.parse(instant) + utcOffsetMinutes * MS_PER_MINUTE);

export const getLocalTime = (now: Date): LocalTime => {
  const createdAt = now.toISOString();
  const utcOffsetMinutes = 0 - now.getTimezoneOffset();
  return { localDate: getDateAtOffset(createdAt, utcOffsetMinutes), utcOffsetMinutes, createdAt };
};
