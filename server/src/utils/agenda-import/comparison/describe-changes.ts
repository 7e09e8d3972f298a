import type { ChangeKind } from '@core/types/api/agenda-import';
import type { HandEdit } from '@core/types/preview';
import { dateLabel, momentLabel, wallTime } from '@core/utils/time/forum-time';
import type { SessionValues } from '../../../types/agenda';
import type { PlannedChange, SourcedSession } from '../../../types/import-plan';
import type { Directory, Merge, MergedField } from './merge-session';

const LABELS: Record<MergedField, string> = {
  time: 'Time',
  room: 'Room',
  title: 'Title',
  speakers: 'Speakers',
  track: 'Track',
  type: 'Type',
  description: 'Description',
  live: 'Live features',
  status: 'Status',
};

/** Puts a plan's changes into the words of the preview, with times in the forum's zone. */
export class ChangeDescriber {
  constructor(
    private readonly directory: Directory,
    private readonly zone: string,
  ) {}

  added(session: SourcedSession): PlannedChange {
    const facts = [
      this.directory.rooms.nameOf(session.roomId),
      this.speakerNames(session),
      session.cancelled && 'Cancelled',
    ];
    const details = [facts.filter(Boolean).join(' · ')].filter(Boolean);
    return { kind: 'added', sessionId: session.id, title: session.title, start: session.start, details };
  }

  removed({ id, title, start }: SourcedSession): PlannedChange {
    return { kind: 'cancelled', sessionId: id, title, start, details: ['Removed from the file’s programme'] };
  }

  merged(session: SourcedSession, { patch, changed, kept }: Merge): PlannedChange[] {
    const after = { ...session, ...patch };
    const change = (kind: ChangeKind, details: string[]): PlannedChange => ({
      kind,
      sessionId: session.id,
      title: after.title,
      start: after.start,
      details,
    });
    const details = new Map<ChangeKind, string[]>();
    for (const field of changed) {
      const kind = this.kindOf(field, after);
      details.set(kind, [
        ...(details.get(kind) ?? []),
        `${LABELS[field]}: ${this.changeOf(field, session, after)}`,
      ]);
    }
    if (kept.length)
      details.set(
        'kept',
        kept.map((field) => `${LABELS[field]}: ${this.valueOf(field, session)}`),
      );
    return [...details].map(([kind, lines]) => change(kind, lines));
  }

  handEdit(
    field: MergedField,
    session: SessionValues,
    inFile: SessionValues,
  ): Omit<HandEdit, 'id' | 'replaced'> {
    const shown = (values: SessionValues): string =>
      field === 'description' ? values.description || 'none' : this.valueOf(field, values);
    return { name: session.title, field: LABELS[field], byHand: shown(session), inFile: shown(inFile) };
  }

  private changeOf(field: MergedField, before: SessionValues, after: SessionValues): string {
    if (field === 'description') return 'rewritten';
    const [from, to] = [this.valueOf(field, before), this.valueOf(field, after)];
    // The day is named only where it changes.
    const day = `${dateLabel(wallTime(after.start, this.zone).date)}, `;
    const sameDay = field === 'time' && from.startsWith(day);
    return sameDay ? `${from.slice(day.length)} → ${to.slice(day.length)}` : `${from} → ${to}`;
  }

  private kindOf(field: MergedField, after: SessionValues): ChangeKind {
    if (field === 'status') return after.cancelled ? 'cancelled' : 'restored';
    if (field === 'time' || field === 'room') return 'moved';
    return field === 'title' ? 'retitled' : 'edited';
  }

  private speakerNames({ speakerIds }: SessionValues): string {
    return speakerIds.map((id) => this.directory.speakers.nameOf(id)).join(', ');
  }

  private valueOf(field: MergedField, values: SessionValues): string {
    switch (field) {
      case 'time': {
        const end = wallTime(values.end, this.zone);
        const sameDay = end.date === wallTime(values.start, this.zone).date;
        return `${momentLabel(values.start, this.zone)}–${sameDay ? end.time : momentLabel(values.end, this.zone)}`;
      }
      case 'room':
        return this.directory.rooms.nameOf(values.roomId) ?? 'none';
      case 'speakers':
        return this.speakerNames(values) || 'none';
      case 'description':
        return 'as edited';
      case 'live':
        return values.liveEnabled ? 'on' : 'off';
      case 'status':
        return values.cancelled ? 'cancelled' : 'scheduled';
      default:
        return values[field] ?? 'none';
    }
  }
}
