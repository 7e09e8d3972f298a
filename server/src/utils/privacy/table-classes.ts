import type { TableClasses } from '../../types/personal-data';
import {
  listed,
  ofAccount,
  ofRegistration,
  personal,
  shaped,
  untilErasure,
  withheld,
} from './class-builders';
import { DETAILS_COLUMNS } from '../account/details-columns';

const CREDENTIAL = withheld('It is a credential, and the file may be passed on.');
const IN_TRANSIT = withheld('It is a mail or push on its way, or a record of when one went.');
const DIGEST = withheld('It holds only a hash.');
const NO_RESET = 'Deleting an account must reset no block, mute or report, on either side.';
const SET_BY_ORGANISERS = 'Organisers set it for the address, also before a first sign-in.';
const SENDER_LIMIT = "A sender's share of someone's pushes outlasts the account.";
const LOG = 'Organisers must be able to see who did what to whom.';

/**
 * What each table holds about people. The export, the deletion of an account, the removal of a registration
 * and the erasure are carried out from this, in this order of tables. See docs/personal-data.md.
 */
export const TABLE_CLASSES: TableClasses = {
  // Accounts
  images: { links: [ofAccount('id', shaped('profile'), { holds: 'photoId' })], erasure: 'photos' },
  pushDevices: personal(ofAccount('userId', CREDENTIAL)),
  signInLinks: personal(ofAccount('email', CREDENTIAL, { holds: 'email' })),
  tokens: personal(ofAccount('userId', listed('signIns', 'issuedAt', 'expiresAt'))),
  users: personal(ofAccount('id', shaped('profile'))),
  deletedAccounts: personal(
    ofRegistration('email', listed('earlierAccounts', 'deletedAt'), NO_RESET),
    ofRegistration('id', DIGEST, NO_RESET, { holds: 'userDigest' }),
  ),
  sendReceipts: personal(ofAccount('userId', DIGEST)),
  rateCounters: personal(
    untilErasure(
      'key',
      withheld('It only counts requests.'),
      'Limits outlast the account, and expire by themselves.',
      { holds: 'registrationId', inside: 'text' },
    ),
  ),

  // Registration
  participants: personal(
    ofRegistration(
      'email',
      listed(
        'registration',
        'email',
        'role',
        'name',
        'title',
        'organisation',
        ...DETAILS_COLUMNS,
        'importedAt',
        'invitedAt',
        'directoryVisibleAtFirst',
        'meetingsEnabledAtFirst',
      ),
      'The person may sign in afresh.',
    ),
  ),
  suspensions: personal(
    untilErasure(
      'email',
      withheld('A suspended person cannot sign in to download.'),
      'Removal and a new import must not lift a suspension.',
    ),
  ),
  formerAddresses: personal(
    ofRegistration('email', DIGEST, 'An import must not undo a corrected address.', { removal: 'unlink' }),
    untilErasure('digest', DIGEST, 'An import must not bring a removed person back.', {
      holds: 'emailDigest',
    }),
  ),
  reviewerPasses: personal(
    ofRegistration('email', listed('reviewerPasses', 'label', 'expiresAt'), SET_BY_ORGANISERS),
  ),
  groupMembers: personal(
    ofRegistration('registrationId', shaped('groups'), SET_BY_ORGANISERS, { holds: 'registrationId' }),
  ),
  // An organiser's free text, which may name people.
  invitationNotes: personal(),
  // A list's headers, which are a person's row where the file had none.
  listMappings: personal(),
  auditLog: personal(
    untilErasure('actorEmail', listed('loggedActions', 'action', 'at'), LOG),
    untilErasure('detail', withheld('It names other people, and tells of reports.'), LOG, { inside: 'text' }),
    untilErasure('phrase', withheld('It repeats the detail, for translation.'), LOG, { inside: 'text' }),
  ),

  // Programme. A speaker's profile is published content: erasure deletes it unless the organiser keeps it.
  speakers: {
    links: [
      ofRegistration(
        'email',
        listed('speakerProfiles', 'name', 'title', 'organisation', 'bio'),
        SET_BY_ORGANISERS,
        { removal: 'unlink' },
      ),
    ],
    erasure: 'unlink',
  },
  importedSpeakers: {
    links: [
      ofAccount('email', withheld("It repeats the person's address."), { holds: 'email', removal: 'unlink' }),
    ],
    erasure: 'unlink',
  },
  bookmarks: personal(ofAccount('userId', shaped('bookmarks'))),
  lostBookmarks: personal(ofAccount('userId', listed('bookmarksOfDeletedSessions', 'sessionId'))),
  seats: personal(ofAccount('userId', listed('seats', 'sessionId', 'state', 'createdAt'))),
  ratings: personal(ofAccount('userId', listed('ratings', 'sessionId', 'stars', 'comment'))),

  // Linked sources. Erasure unlinks them all, or a shop would bring everyone back.
  linkedSources: personal(),
  sourceRuns: personal(),
  shopTickets: personal(
    ofRegistration('email', listed('tickets', 'type', 'state'), 'The ticket outlasts the account.'),
  ),
  apiKeys: personal(
    ofRegistration('issuedBy', listed('apiKeys', 'name', 'createdAt'), 'Another system depends on the key.'),
  ),

  // Live sessions
  moderators: personal(
    ofRegistration('email', listed('moderating', 'sessionId', 'roomId', 'track'), SET_BY_ORGANISERS),
  ),
  votes: personal(ofAccount('userId', shaped('votes'))),
  upvotes: personal(ofAccount('userId', shaped('upvotes'))),
  questions: personal(ofAccount('userId', shaped('questions'))),
  messageReports: personal(
    ofRegistration('reporterEmail', listed('messageReports', 'messageId', 'createdAt'), NO_RESET),
  ),
  // The row tells devices that the message is gone. Its text is erased, but a reported one's only after review.
  chatMessages: personal(ofAccount('userId', shaped('messages'), { removal: 'unlink' })),
  mutes: personal(
    ofRegistration('email', listed('mutes', 'sessionId', 'createdAt'), NO_RESET),
    ofAccount('byOrganiserId', withheld('It is about the muted person.'), { removal: 'unlink' }),
  ),

  // People
  directory: personal(ofAccount('userId', withheld('It repeats the profile, for searching.'))),
  directoryTags: personal(ofAccount('userId', withheld('It repeats the profile, for filtering.'))),
  connections: personal(
    ofAccount('fromUserId', shaped('connections')),
    ofAccount('toUserId', shaped('connections')),
  ),
  badges: personal(ofAccount('userId', CREDENTIAL)),
  badgeScans: personal(
    ofAccount('viewerId', listed('scannedBadges', 'ownerId')),
    ofAccount('ownerId', withheld('It names who scanned, and they may be hidden.')),
  ),
  blocks: personal(
    ofRegistration('blockerEmail', shaped('blockedPeople'), NO_RESET),
    ofRegistration('blockedEmail', withheld('It names who blocked the person.'), NO_RESET),
  ),
  // Once a report is handled, it loses a deleted reporter's note and its copy of a deleted profile.
  personReports: personal(
    ofAccount('reporterId', listed('reportsOfPeople', 'reason', 'note', 'createdAt'), { removal: 'unlink' }),
    ofRegistration('reportedEmail', withheld('It names who reported the person.'), NO_RESET),
  ),
  // The other person still sees the cancellation, without the note.
  meetings: personal(
    ofAccount('requesterId', shaped('meetings'), { removal: 'unlink' }),
    ofAccount('inviteeId', shaped('meetings'), { removal: 'unlink' }),
    untilErasure('formerPersonId', DIGEST, NO_RESET, { holds: 'userDigest' }),
  ),
  unavailableTimes: personal(ofAccount('userId', listed('unavailableTimes', 'start', 'end'))),
  areaHosts: personal(ofRegistration('email', listed('hostedAreas', 'areaId'), SET_BY_ORGANISERS)),
  assistants: personal(
    ofAccount('personEmail', shaped('assistants'), { holds: 'email' }),
    ofAccount('assistantEmail', shaped('assisting'), { holds: 'email' }),
  ),
  assistedActions: personal(
    ofAccount('assistantId', listed('actionsAsAssistant', 'action', 'at'), { removal: 'unlink' }),
  ),
  // A conversation ends for both people when one of them deletes their account.
  directMessages: personal(
    ofAccount('fromUserId', listed('sentMessages', 'toUserId', 'text', 'createdAt')),
    ofAccount('toUserId', listed('receivedMessages', 'fromUserId', 'text', 'createdAt')),
  ),
  conversations: personal(
    ofAccount('userId', listed('conversations', 'otherId', 'readSeq')),
    ofAccount('otherId', withheld('It says how far the other person has read.')),
  ),
  calendarFeeds: personal(ofAccount('userId', listed('calendarFeeds', 'createdAt'))),

  // The door
  ticketCodes: personal(ofRegistration('email', DIGEST, 'The ticket must still open the door.')),
  printedBadges: personal(
    ofRegistration(
      'email',
      listed('printedBadges', 'state', 'createdAt'),
      'The badge must still open the door.',
    ),
  ),
  doorScans: personal(
    ofAccount('email', listed('attendance', 'sessionId', 'at', 'undone', 'objection'), { holds: 'email' }),
  ),

  // Partners
  partnerStaff: personal(
    ofRegistration('registrationId', shaped('partnerStaff'), SET_BY_ORGANISERS, { holds: 'registrationId' }),
  ),
  partnerVisits: personal(ofAccount('userId', listed('partnerVisits', 'partnerId'))),
  leadNotes: personal(
    ofAccount('userId', shaped('partnerNotesAboutMe')),
    ofAccount('authorId', listed('leadNotes', 'text', 'createdAt')),
  ),
  leads: personal(ofAccount('userId', shaped('sharedWithPartners'))),

  // Mail and pushes
  pushQueues: personal(
    ofAccount('userId', IN_TRANSIT),
    untilErasure('queue', IN_TRANSIT, SENDER_LIMIT, { holds: 'registrationId', inside: 'json' }),
  ),
  sentReminders: personal(ofAccount('userId', IN_TRANSIT)),
  notices: personal(
    untilErasure('notice', IN_TRANSIT, SENDER_LIMIT, { holds: 'registrationId', inside: 'json' }),
    untilErasure('notice', IN_TRANSIT, 'Others wait for it too, and it goes within seconds.', {
      holds: 'userId',
      inside: 'json',
    }),
  ),
  jobs: {
    links: [
      ofAccount('payload', IN_TRANSIT, { inside: 'json' }),
      ofRegistration('payload', IN_TRANSIT, 'Mail goes to the address, with or without an account.', {
        inside: 'json',
      }),
    ],
    // OneSignal must still be told to forget people. The other two kinds name nobody.
    erasure: { emptyExcept: { kind: ['onesignal-erase', 'publish-announcement', 'scrub'], failedAt: null } },
  },

  // The forum's own content and bookkeeping
  announcements: 'impersonal',
  delays: 'impersonal',
  deletedImports: 'impersonal',
  essentials: 'impersonal',
  floors: 'impersonal',
  forum: 'impersonal',
  groups: 'impersonal',
  heldWords: 'impersonal',
  importedSessions: 'impersonal',
  importSources: 'impersonal',
  liveRooms: 'impersonal',
  meetingAreas: 'impersonal',
  meetingRules: 'impersonal',
  meta: 'impersonal',
  migrations: 'impersonal',
  partners: 'impersonal',
  partnerSessions: 'impersonal',
  polls: 'impersonal',
  pushSubjects: 'impersonal',
  restrictedSpeakers: 'impersonal',
  rooms: 'impersonal',
  sessionFiles: 'impersonal',
  sessionLinks: 'impersonal',
  sessions: 'impersonal',
  sessionTypes: 'impersonal',
  sessionSpeakers: 'impersonal',
  stageLinks: 'impersonal',
  tracks: 'impersonal',
  syncChanges: 'impersonal',
  syncHeads: 'impersonal',
};
