const SERVICES = 'server/src/services/';
const OWNER = /^server\/src\/(services\/programme\/(visibility|audience)\.|types\/visibility\.ts)/;

interface Rule {
  pattern: RegExp;
  advice: string;
  /** The starts of the paths that are exempt, beside the owner's files. */
  exempt: string[];
}

const services = (...paths: string[]): string[] => paths.map((path) => SERVICES + path);

const RULES: Rule[] = [
  {
    pattern: /\bagendaPublished\b/,
    advice: 'Only the owner of visibility reads this flag. Use viewOf, canSee or audienceOf.',
    exempt: [
      // These declare and store it.
      ...['core/src/types/api/forum.ts', 'server/src/types/tables/', ...services('forum/', 'demo/')],
      // The organiser's switch and notice.
      ...['app/src/services/planner/publishing.component.', 'app/src/services/agenda/agenda.page.html'],
    ],
  },
  {
    pattern: /\b(view|viewer)\.(viewer|rules|organiser)\b|\b(currentRules|selectRules|factsOf|viewerOf)\b/,
    advice: 'A view is passed on whole. Ask canSee about one session.',
    exempt: ['core/src/guards/session-visibility.ts', 'app/', ...services('groups/viewers.')],
  },
  {
    pattern: /\bisHeldBack\b/,
    advice: 'This only words a notice to organisers. Use canSee or notifiable to decide.',
    exempt: services('delays/delay-outcome.'),
  },
  {
    pattern:
      /(selectFrom|Join)\(\s*\[?['"](sessions|speakers)\b|\b(from|join) "?(sessions|speakers)"? (where|on|as)\b/,
    advice: 'Build on visibleSessions or visibleSpeakers.',
    exempt: [
      // Organisers' tools, and writes.
      ...services('agenda-import/', 'delays/', 'insights/exports.', 'insights/overview.', 'privacy/erasure.'),
      ...services(
        'programme/sessions.queries.',
        'programme/speakers.queries.',
        'programme/bookmarks.queries.',
        'programme/session-translations.queries.',
      ),
      // Read once for everyone, and given out after `requireSeen`, `canSee`, `notifiable` or `asSeenIn`.
      ...services('live-session/live-sessions.queries.', 'live-session/moderators.queries.'),
      ...services('programme/reminders.queries.', 'directory/persons.queries.'),
      // Seats are given out for everyone at once. What a person is shown or sent passes `canSee` or `notifiable`.
      ...services('seats/held-seats.queries.', 'seats/seats.queries.'),
      // A speaker is busy during a hidden session too, and only its times are read.
      ...services('meetings/meetings.queries.'),
      // A door has its session's room and times, after `mayKeepDoor`. Attendance is for organisers.
      ...services('check-in/doors.queries.', 'insights/attendance.'),
    ],
  },
  {
    pattern: /\b(WHOLE_PROGRAMME|selectAnySessions|readListedSessions|readSessions|readSpeakers)\b/,
    advice: 'This ignores who may see a session. Use readVisibleSessions.',
    exempt: [
      ...services('programme/sessions.', 'programme/speakers.service.', 'agenda-import/', 'delays/'),
      // It hands the rows to `emitSessions`.
      ...services('programme/session-changes.'),
      // Group plans are written for everyone, and bookmarks are given out after `canSee`.
      ...services('programme/planned-bookmarks.queries.'),
    ],
  },
  {
    pattern: /(emit|to[A-Z]\w*)\([^)]*'session:changed'/,
    advice: 'Send it through emitSessions.',
    exempt: [],
  },
];

/** The places in one source file that go around the owner of visibility. */
export function visibilityProblems(path: string, source: string): string[] {
  if (OWNER.test(path) || /\.(spec|sample)\.ts$/.test(path)) return [];
  return RULES.flatMap(({ pattern, advice, exempt }) => {
    const match = exempt.some((start) => path.startsWith(start)) ? null : pattern.exec(source);
    if (!match) return [];
    return [`${path}:${source.slice(0, match.index).split('\n').length}: ${match[0]}: ${advice}`];
  });
}
