// No value here is the address of a host, so nothing that is generated can make the server call out.
import * as z from 'zod';
import type { Dice } from './dice';

export const ODD_TEXTS = [
  ...[
    '',
    ' ',
    'a',
    '0',
    '-1',
    'null',
    '__proto__',
    'constructor',
    'toString',
    '%',
    '_',
    '!',
    '\\',
    '*',
    '..',
  ],
  ...["'; select 1 --", '"', '$1 ?', '$& $`', '{{x}}', '<b>x</b>', '=1+1', 'a\r\nBcc: b@example.org', '(['],
  ...[
    '\0',
    'a\0b',
    '\ud800',
    '\u0001',
    '\u200b',
    '\u202e',
    '\u0301',
    '\u2028',
    '\uffff',
    '\ufeffa',
    '%00',
    '%zz',
  ],
  ...['Zoë', 'İß', 'ﷺ', '会议', '👩‍👩‍👧', 'a b c d e f g h i j k l m n o p'],
];

const WRONG_TYPES = [null, true, 0, -1, 1.5, 2 ** 53, 1e308, 'text', [], [null], [[]], {}, { length: 1e9 }];

const TIMES = [
  ...[
    '2027-05-04T08:00:00Z',
    '2027-05-04T09:15:00Z',
    '2027-05-05T19:45:00+02:00',
    '2027-05-05T07:00:00.999999Z',
  ],
  ...[
    '2027-05-03T23:59:59-12:00',
    '2027-03-28T02:30:00+01:00',
    '2027-02-30T10:00:00Z',
    '2027-05-04T23:59:60Z',
  ],
  ...[
    '1970-01-01T00:00:00+14:00',
    '1970-01-01T00:00:00Z',
    '2199-12-31T23:59:59-23:59',
    '9999-12-31T00:00:00Z',
  ],
];
const DATES = [
  '2027-05-03',
  '2027-05-04',
  '2027-05-05',
  '2027-06-30',
  '1970-01-01',
  '2199-12-31',
  '2027-02-29',
];
const BY_NAME: Record<string, string[]> = {
  timezone: [
    'UTC',
    'Pacific/Kiritimati',
    'asia/kathmandu',
    'Etc/GMT+12',
    'EST',
    'Australia/Lord_Howe',
    '+01:00',
  ],
  email: ['Zoë@Example.org', "o'hara@example.org", 'a..b@example.org', 'x@review.invalid', '会@example.org'],
  accentColor: ['#000000', '#FFFFFF'],
  code: ['12345678', '1234 5678'],
  after: ['bmFtZTph', 'b3RoZXI6YQ', 'bmFtZToA', 'bmFtZTr_'],
};

/** Makes input that is mostly valid by its schema, from edge values and from what earlier answers held. */
export class OddValues {
  /** By kind: `session`, `user`, `email` and so on. */
  private seen = new Map<string, string[]>();

  constructor(private readonly dice: Dice) {}

  forget() {
    this.seen = new Map();
  }

  /** Notes the ids and addresses in an answer or an input. `kind` is what a plain `id` stands for. */
  notice(value: unknown, kind: string, name = '') {
    if (typeof value === 'string' && /^id$|Ids?$|^email$/.test(name)) {
      for (const key of [name === 'id' ? kind : kindOf(name), 'any']) {
        if (name !== 'email' || key !== 'any')
          this.seen.set(key, [...(this.seen.get(key) ?? []).slice(-40), value]);
      }
    } else if (Array.isArray(value)) value.slice(-10).forEach((item) => this.notice(item, kind, name));
    else if (value?.constructor === Object)
      Object.entries(value).forEach(([key, item]) => this.notice(item, kind, key));
  }

  /** A real id of this kind or of another, or text that is none. */
  id(kind: string) {
    const { dice } = this;
    return dice.pick((dice.chance(0.85) && this.seen.get(dice.chance(0.8) ? kind : 'any')) || ODD_TEXTS);
  }

  /** `valid` with some of its fields replaced, dropped or added. */
  near(schema: z.ZodType, valid: unknown): any {
    return this.make(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), '', valid ?? {});
  }

  private make(schema: any, name: string, valid?: any): unknown {
    const { dice } = this;
    if (dice.chance(0.03)) return dice.pick(WRONG_TYPES);
    const choices = schema.anyOf ?? schema.oneOf;
    if (choices) return this.make(dice.pick(choices), name, valid);
    if (schema.enum || 'const' in schema) return dice.pick(schema.enum ?? [schema.const]);
    const { minimum = 0, maximum = 100, maxItems = 5 } = schema;
    switch (Array.isArray(schema.type) ? dice.pick(schema.type) : schema.type) {
      case 'object':
        return this.object(schema, valid);
      case 'array': {
        const length = dice.pick([0, 1, 2, 2, 3, Math.min(maxItems, 2000)]);
        return Array.from({ length }, () =>
          length > 6 ? this.plain(schema.items, name) : this.make(schema.items, name),
        );
      }
      case 'string':
        return this.string(schema, name);
      case 'integer':
      case 'number':
        return dice.pick([minimum, minimum + 1, maximum, maximum, maximum + 1, minimum + 0.5, 1]);
      case 'boolean':
        return dice.chance(0.5);
      default:
        return null;
    }
  }

  /** An item of a long list, which one bad item would spoil. */
  private plain(schema: any, name: string) {
    if (schema.type !== 'string') return this.make(schema, name);
    return schema.pattern ? this.dice.pick(this.seen.get('any') ?? ['x']) : `item ${this.dice.below(5000)}`;
  }

  private object({ properties, required = [], additionalProperties }: any, valid: any) {
    const { dice } = this;
    const value = { ...valid };
    const fields = Object.entries<any>(properties ?? {});
    for (const [key, schema] of fields) {
      const missing = !(key in value) && required.includes(key);
      if (missing || dice.chance(key in value ? 0.9 / (fields.length + 1) : 0.3))
        value[key] = this.make(schema, key);
      else if (dice.chance(0.02)) delete value[key];
    }
    if (!properties && dice.chance(0.7)) {
      value[dice.pick([...Object.keys(value), ...ODD_TEXTS.slice(0, 9), 'email', 'name', 'role'])] =
        this.make(additionalProperties, '');
    }
    return value;
  }

  private string({ format, pattern, maxLength }: any, name: string) {
    const { dice } = this;
    const text = dice.pick(ODD_TEXTS);
    if (dice.chance(0.08)) return text;
    if (format === 'date-time') return dice.pick(TIMES);
    if (format === 'date') return dice.pick(DATES);
    if (/email$/i.test(name))
      return dice.pick((dice.chance(0.6) && this.seen.get('email')) || BY_NAME['email']!);
    if (BY_NAME[name]) return dice.pick(BY_NAME[name]);
    if (pattern) return this.id(kindOf(name));
    if (!maxLength) return dice.pick(['true', 'false', text]);
    if (!text || dice.chance(0.6)) return text;
    return text.repeat(Math.floor(maxLength / text.length) + (dice.chance(0.1) ? 1 : 0));
  }
}

/** `speakerIds` and `/speakers/:id` both give `speaker`. */
export const kindOf = (name: string) =>
  name
    .replace(/^\w+ \/(desk\/)?([\w-]+).*/, '$2')
    .replace(/Ids?$|s$/, '')
    .replace(/^(toUser|invitee|people)$/, 'user')
    .replace('stageQuestion', 'question');
