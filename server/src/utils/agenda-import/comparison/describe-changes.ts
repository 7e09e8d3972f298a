import type { ChangeKind } from '@core/types/api/agenda-import';
import { wallTime } from '@core/utils/time/forum-time';
import { phrase, type Text } from '@core/types/messages/phrase';
import type { SessionValues } from '../../../types/agenda';
import type { PlannedChange, SourcedSession } from '../../../types/import-plan';
import type { Disagreement } from '../../../types/hand-edit';
import type { Directory, Merge, MergedField } from './merge-session';

const LABELS: Record<MergedField, Text> = {
  time: phrase('importPlan.time'),
  room: phrase('importPlan.room'),
  title: phrase('importPlan.title'),
  speakers: phrase('importPlan.speakers'),
  track: phrase('importPlan.track'),
  type: phrase('importPlan.type'),
  description: phrase('importPlan.description'),
  live: phrase('importPlan.live'),
  status: phrase('importPlan.status'),
  audience: phrase('importPlan.audience'),
};

/** Describes a plan's changes for the preview. */
export class ChangeDescriber {
  constructor(
    private readonly directory: Directory,
    private readonly zone: string,
  ) {}

  added(session: SourcedSession): PlannedChange {
    const facts = [this.directory.rooms.nameOf(session.roomId), this.speakerNames(session)]
      .filter(Boolean)
      .join(' · ');
    const cancelled = facts
      ? phrase('importPlan.addedCancelled', { facts })
      : phrase('importPlan.onlyCancelled');
    const details = [session.cancelled ? cancelled : facts].filter(Boolean);
    if (session.groupIds?.length)
      details.push(phrase('importPlan.fact', { field: LABELS.audience, value: this.audienceOf(session) }));
    return { kind: 'added', sessionId: session.id, title: session.title, start: session.start, details };
  }

  removed({ id, title, start }: SourcedSession): PlannedChange {
    return { kind: 'cancelled', sessionId: id, title, start, details: [phrase('importPlan.removed')] };
  }

  merged(session: SourcedSession, { patch, changed, kept }: Merge, translated: Text[]): PlannedChange[] {
    const after = { ...session, ...patch };
    const change = (kind: ChangeKind, details: Text[]): PlannedChange => ({
      kind,
      sessionId: session.id,
      title: after.title,
      start: after.start,
      details,
    });
    const details = new Map<ChangeKind, Text[]>();
    for (const field of changed) {
      const kind = this.kindOf(field, after);
      details.set(kind, [
        ...(details.get(kind) ?? []),
        phrase('importPlan.fact', { field: LABELS[field], value: this.changeOf(field, session, after) }),
      ]);
    }
    if (translated.length) details.set('edited', [...(details.get('edited') ?? []), ...translated]);
    if (kept.length)
      details.set(
        'kept',
        kept.map((field) =>
          phrase('importPlan.fact', { field: LABELS[field], value: this.valueOf(field, session) }),
        ),
      );
    return [...details].map(([kind, lines]) => change(kind, lines));
  }

  handEdit(field: MergedField, session: SessionValues, inFile: SessionValues): Disagreement {
    const shown = (values: SessionValues): Text =>
      field === 'description' ? values.description || phrase('importPlan.none') : this.valueOf(field, values);
    return { name: session.title, field: LABELS[field], byHand: shown(session), inFile: shown(inFile) };
  }

  private changeOf(field: MergedField, before: SessionValues, after: SessionValues): Text {
    if (field === 'description') return phrase('importPlan.rewritten');
    // The day is named only where it changes.
    const sameDay = field === 'time' && this.onSameDay(before.start, after.start);
    const shown = (values: SessionValues): Text =>
      sameDay ? this.span({ time: values.start }, values) : this.valueOf(field, values);
    return phrase('importPlan.change', { from: shown(before), to: shown(after) });
  }

  private onSameDay(a: number, b: number): boolean {
    return wallTime(a, this.zone).date === wallTime(b, this.zone).date;
  }

  private span(from: Text, { start, end }: SessionValues): Text {
    return phrase('importPlan.span', {
      start: from,
      end: this.onSameDay(start, end) ? { time: end } : { moment: end },
    });
  }

  private kindOf(field: MergedField, after: SessionValues): ChangeKind {
    if (field === 'status') return after.cancelled ? 'cancelled' : 'restored';
    if (field === 'time' || field === 'room') return 'moved';
    return field === 'title' ? 'retitled' : 'edited';
  }

  private speakerNames({ speakerIds }: Pick<SessionValues, 'speakerIds'>): string {
    return speakerIds.map((id) => this.directory.speakers.nameOf(id)).join(', ');
  }

  private people(values: SessionValues): Text {
    const people = this.speakerNames(values);
    const chairs = this.speakerNames({ speakerIds: values.chairIds ?? [] });
    return chairs ? phrase('importPlan.chairedBy', { people, chairs }) : people || phrase('importPlan.none');
  }

  private audienceOf({ groupIds = [] }: SessionValues): Text {
    const names = this.directory.groups.filter(({ id }) => groupIds.includes(id)).map(({ name }) => name);
    return groupIds.length ? { all: names } : phrase('importPlan.everyone');
  }

  private valueOf(field: MergedField, values: SessionValues): Text {
    switch (field) {
      case 'time':
        return this.span({ moment: values.start }, values);
      case 'room':
        return this.directory.rooms.nameOf(values.roomId) ?? phrase('importPlan.none');
      case 'speakers':
        return this.people(values);
      case 'type':
        return this.directory.ownTypes.find(({ id }) => id === values.ownTypeId)?.name ?? values.type;
      case 'description':
        return phrase('importPlan.asEdited');
      case 'audience':
        return this.audienceOf(values);
      case 'live':
        return values.liveEnabled ? phrase('importPlan.on') : phrase('importPlan.off');
      case 'status':
        return values.cancelled ? phrase('importPlan.cancelled') : phrase('importPlan.scheduled');
      default:
        return values[field] ?? phrase('importPlan.none');
    }
  }
}
