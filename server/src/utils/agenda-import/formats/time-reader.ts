import { IANAZone } from 'luxon';
import { parseOffset, toIso } from '@core/utils/time/forum-time';
import { zonedInstant } from '@core/utils/time/zoned-instant';
import { phrase, type Text } from '@core/types/messages/phrase';
import type { Timing } from '../../../types/programme-file';
import type { MappingStep } from '../../mapping/mapping-step';
import { oneLine } from '../../text/storable-text';

const STAMP =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d{1,9})?)? ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;

/** `Date.parse` alone would turn 30 February into a day in March. */
export function isRealDate(date: string): boolean {
  const midnight = Date.parse(`${date}T00:00Z`);
  return !Number.isNaN(midnight) && toIso(midnight).startsWith(date);
}

/** A value from the file, on one line and short enough to quote in a message. */
export const excerpt = (value: string): string =>
  oneLine(value.length > 60 ? `${value.slice(0, 59)}…` : value);

const TIME_PROBLEMS = {
  start: { unreadable: 'agendaFile.badStart', missing: 'agendaFile.noStart' },
  end: { unreadable: 'agendaFile.badEnd', missing: 'agendaFile.noEnd' },
  length: { unreadable: 'agendaFile.badLength', missing: 'agendaFile.noLength' },
} as const;

export const unreadable = (part: keyof typeof TIME_PROBLEMS, value: string): { problem: Text } => ({
  problem: value
    ? phrase(TIME_PROBLEMS[part].unreadable, { value: excerpt(value) })
    : phrase(TIME_PROBLEMS[part].missing),
});

/** Turns the times of one file into moments, and remembers whether any of them had no zone. */
export class TimeReader {
  assumedForumZone = false;
  // Zone look-ups are slow, and a programme repeats its few slots in every room.
  private readonly moments = new Map<string, number>();
  private readonly zones = new Map<string, boolean>();

  /** `step` takes the questions that the file's times raise. */
  constructor(
    private readonly forumZone: string,
    readonly step: MappingStep,
  ) {}

  /** The name, if it is an IANA zone. */
  knownZone(name: string): string | undefined {
    if (!this.zones.has(name))
      this.zones.set(name, /^[A-Za-z][\w+/-]{1,63}$/.test(name) && IANAZone.isValidZone(name));
    return this.zones.get(name) ? name : undefined;
  }

  /** An ISO 8601 date and time, or NaN. Its own offset wins over `zone`, and that over the forum's. */
  stamp(text: string, zone?: string): number {
    const [, date = '', hours = '', minutes = '', seconds = '00', offset] = STAMP.exec(text) ?? [];
    if (!isRealDate(date)) return NaN;
    const time = `${hours.padStart(2, '0')}:${minutes}:${seconds}`;
    if (offset) return Date.parse(`${date}T${time}Z`) - parseOffset(offset);

    this.assumedForumZone ||= !zone;
    const key = `${date} ${time} ${zone}`;
    const moment = this.moments.get(key) ?? zonedInstant({ date, time }, zone ?? this.forumZone);
    this.moments.set(key, moment);
    return moment;
  }

  /** Whether a stamp's clock time is that of `zone`, or else of the forum's zone. */
  isLocal(text: string, zone = this.forumZone): boolean {
    return this.stamp(text, zone) === this.stamp(text.slice(0, 16), zone);
  }

  between(startText: string, endText: string, zone?: string): Timing {
    const start = this.stamp(startText, zone);
    if (Number.isNaN(start)) return unreadable('start', startText);
    const end = this.stamp(endText, zone);
    return Number.isNaN(end) ? unreadable('end', endText) : { start, end };
  }
}
