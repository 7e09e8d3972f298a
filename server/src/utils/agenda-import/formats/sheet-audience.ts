import { Refusal } from '@core/types/errors';
import { phrase, type Text } from '@core/types/messages/phrase';
import type { RawEntry, ReadSettings } from '../../../types/programme-file';
import { groupKey } from '../../groups/group-names';
import { excerptOf } from '../../mapping/describe-columns';
import { type MappingStep, NeedsChoice } from '../../mapping/mapping-step';

const EVERYONE = /^(everyone|everybody|all|public|open|tous|tout le monde|alle|todos|الجميع|所有人)$/;
const MOST_QUESTIONS = 20;

type Audience = Pick<RawEntry, 'groupIds' | 'withheld'>;

/** Reads a file's audience cells. An unknown group is never guessed: the file waits until the organiser says what it means. */
export class AudienceReader {
  private readonly ids: Map<string, string>;
  private readonly options: [string, Text][];
  private readonly unanswered = new Set<string>();

  constructor(
    groups: ReadSettings['groups'] = [],
    private readonly step: MappingStep,
  ) {
    this.ids = new Map(groups.map(({ id, name }) => [groupKey(name), id]));
    this.options = [
      ...groups.map(({ id, name }): [string, Text] => [id, phrase('sheetQuestion.forGroup', { name })]),
      ['skip', phrase('sheetQuestion.skipSessions')],
      ['everyone', phrase('sheetQuestion.forEveryone')],
    ];
  }

  /** A blank cell says nothing, so it leaves a session's audience as it is. */
  read(cell: string, title: string): Audience {
    const isGroup = (name: string): boolean => this.ids.has(groupKey(name));
    const names = cell
      .split(/[;|\n]/)
      .flatMap((part) => (isGroup(part) ? part : part.split(',')))
      .filter((name) => name.trim());
    if (names.length === 0) return {};
    const meanings = names.map((name) => this.meaningOf(name, title));
    if (meanings.includes('skip'))
      return { withheld: phrase('agendaFile.unknownAudience', { audience: excerptOf(cell) }) };
    // Beside a group, a word for everyone does not open the session.
    return { groupIds: [...new Set(meanings.filter((meaning) => meaning !== 'everyone'))].sort() };
  }

  requireAnswers(): void {
    if (this.unanswered.size === 0) return;
    const text = phrase('agendaFile.unknownGroups', { names: { all: [...this.unanswered] } });
    throw new NeedsChoice(new Refusal(422, 'unknown_group', text));
  }

  private meaningOf(written: string, title: string): string {
    const key = groupKey(written);
    const known = this.ids.get(key) ?? (EVERYONE.test(key) ? 'everyone' : undefined);
    if (known) return known;
    if (this.unanswered.size === MOST_QUESTIONS) return 'skip';
    const name = excerptOf(written);
    const answer = this.step.ask(`group:${key.slice(0, 200)}`, {
      text: phrase('sheetQuestion.unknownGroup', { name }),
      options: this.options,
      examples: [title],
    });
    if (answer === null) this.unanswered.add(name);
    return answer ?? 'skip';
  }
}
