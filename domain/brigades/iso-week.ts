import { z } from 'zod';

import { DAY_MS } from '@/domain/time/duration';
import { addDays } from '@/domain/time/school-time';

// A week is an ISO 8601 string such as "2026-W53". String order is chronological order.

const DAYS_PER_WEEK = 7;

function getMonday(schoolDay: string): string {
  const daysSinceMonday = (new Date(schoolDay).getUTCDay() + 6) % DAYS_PER_WEEK;
  return addDays(schoolDay, -daysSinceMonday);
}

/** Returns the week that contains `schoolDay`. A week belongs to the year of its Thursday. */
export function getIsoWeek(schoolDay: string): string {
  const thursday = addDays(getMonday(schoolDay), 3);
  const year = thursday.slice(0, 4);
  const dayIndex = (Date.parse(thursday) - Date.parse(`${year}-01-01`)) / DAY_MS;
  return `${year}-W${String(Math.floor(dayIndex / DAYS_PER_WEEK) + 1).padStart(2, '0')}`;
}

export function getWeekNumber(week: string): number {
  return Number(week.slice(-2));
}

/** Returns the Monday and the Sunday of `week`. Week 1 is the one that contains January 4. */
export function getWeekRange(week: string): { firstDay: string; lastDay: string } {
  const firstDay = addDays(getMonday(`${week.slice(0, 4)}-01-04`), (getWeekNumber(week) - 1) * DAYS_PER_WEEK);
  return { firstDay, lastDay: addDays(firstDay, DAYS_PER_WEEK - 1) };
}

export function addWeeks(week: string, weekCount: number): string {
  return getIsoWeek(addDays(getWeekRange(week).firstDay, weekCount * DAYS_PER_WEEK));
}

/** Rejects week 53 of a year that has 52. */
export const isoWeekSchema = z
  .string()
  .refine((week) => /^20\d\d-W\d\d$/.test(week) && getIsoWeek(getWeekRange(week).firstDay) === week, 'required');
