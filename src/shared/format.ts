import { type Discipline, DISCIPLINE_LABELS } from '@core/training';

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats whole seconds as `m:ss`, or as `h:mm:ss` from one hour. */
export function formatDuration(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padTwoDigits(totalSec % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats a count with its noun: `1 round`, `3 rounds`. */
export function formatCount(count: number, noun: string): string {
  return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}

/** Joins the parts of a metadata line: `Boxing · 3 rounds`. */
export function joinMetadata(...parts: string[]): string {
  return parts.join(' · ');
}

/** Joins items as in a sentence: `1, 2 and 3`. Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly (string | number)[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function formatDisciplineList(disciplines: readonly Discipline[]): string {
  return formatList(disciplines.map((discipline) => DISCIPLINE_LABELS[discipline]));
}
