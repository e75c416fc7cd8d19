import i18next from 'i18next';

import type { Schemas } from '@/services/apiTypes';
import { WEEKDAYS } from '@/utils/time';

export type AvailabilityRule = Schemas['AvailabilityRuleRequest'];
export type Hours = Omit<AvailabilityRule, 'weekday'>;

export const MAX_RULES_PER_DAY = 4;
export const ALL_DAY: Hours = { from: '00:00', to: '00:00' };
export const DAYTIME: Hours = { from: '08:00', to: '19:00' };

const WORKDAYS = [0, 1, 2, 3, 4];
const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

function buildRules(weekdays: number[], hours: Hours[]): AvailabilityRule[] {
  return weekdays.flatMap((weekday) => hours.map(({ from, to }) => ({ weekday, from, to })));
}

export const AVAILABILITY_PRESETS = {
  always: buildRules(WEEKDAYS, [ALL_DAY]),
  weekdays: buildRules(WORKDAYS, [DAYTIME]),
  nights: buildRules(WEEKDAYS, [{ from: '20:00', to: '08:00' }]),
};

type AvailabilityPreset = keyof typeof AVAILABILITY_PRESETS;

export const PRESET_NAMES = Object.keys(AVAILABILITY_PRESETS) as AvailabilityPreset[];

function serializeRules(rules: AvailabilityRule[]): string {
  return rules
    .map(({ weekday, from, to }) => `${weekday} ${from} ${to}`)
    .sort()
    .join();
}

export function findPreset(rules: AvailabilityRule[]): AvailabilityPreset | undefined {
  return PRESET_NAMES.find(
    (name) => serializeRules(AVAILABILITY_PRESETS[name]) === serializeRules(rules)
  );
}

export function isAllDay({ from, to }: Hours): boolean {
  return from === ALL_DAY.from && to === ALL_DAY.to;
}

export function isOvernight({ from, to }: Hours): boolean {
  return to <= from && to !== ALL_DAY.to;
}

export function getDayHours(rules: AvailabilityRule[], weekday: number): Hours[] {
  return rules.filter((rule) => rule.weekday === weekday);
}

export function replaceHours(
  rules: AvailabilityRule[],
  weekdays: number[],
  hours: Hours[]
): AvailabilityRule[] {
  const otherRules = rules.filter(({ weekday }) => !weekdays.includes(weekday));
  return [...otherRules, ...buildRules(weekdays, hours)];
}

export function copyMondayToWorkdays(rules: AvailabilityRule[]): AvailabilityRule[] {
  return replaceHours(rules, WORKDAYS, getDayHours(rules, 0));
}

function convertToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Return a two-hour interval that starts an hour after `previous` ends. */
export function suggestNextHours(previous: Hours): Hours {
  const addHours = (hourCount: number) =>
    String((Number(previous.to.slice(0, 2)) + hourCount) % 24).padStart(2, '0') +
    previous.to.slice(2);
  return { from: addHours(1), to: addHours(3) };
}

/** Time that several rules cover counts once. */
export function countWeeklyMinutes(rules: AvailabilityRule[]): number {
  const openMinutes = new Set<number>();
  for (const { weekday, from, to } of rules) {
    const firstMinute = convertToMinutes(from);
    const endMinute = convertToMinutes(to) + (to <= from ? MINUTES_PER_DAY : 0);
    for (let minute = firstMinute; minute < endMinute; minute += 1) {
      openMinutes.add((weekday * MINUTES_PER_DAY + minute) % MINUTES_PER_WEEK);
    }
  }
  return openMinutes.size;
}

/** `83 h a week` */
export function formatWeeklyHours(rules: AvailabilityRule[]): string {
  const hours = Math.round(countWeeklyMinutes(rules) / 60);
  return i18next.t('spaceEditor.availability.weeklyHours', { hours });
}
