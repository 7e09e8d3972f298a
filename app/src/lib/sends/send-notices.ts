export interface SendNotice {
  tone: 'go' | 'cue' | 'danger';
  text: string;
  /** It stays true while the draft is edited. */
  lasting?: true;
}

const LONGEST_SUMMARY = 60;

function quoted(summary: string): string {
  const characters = [...new Intl.Segmenter().segment(summary)].map(({ segment }) => segment);
  return `“${characters.slice(0, LONGEST_SUMMARY).join('')}${characters.length > LONGEST_SUMMARY ? '…' : ''}”`;
}

/** What the app says of a send whose answer was lost. */
export const sendNotices = {
  unknown: {
    tone: 'cue',
    text: 'No answer came, so this may have been sent. The app will find out as soon as it can.',
    lasting: true,
  },
  offline: { tone: 'danger', text: "You're offline. Try again when you're connected." },
  correctable: {
    tone: 'cue',
    text: 'An earlier version was already sent. Sending again corrects it, if that is still possible.',
    lasting: true,
  },
  versionSent: { tone: 'cue', text: 'Your last one was sent, perhaps without your correction.' },
  sent: (summary: string): SendNotice => ({
    tone: 'go',
    text: `${summary ? quoted(summary) : 'Your last one'} was sent.`,
  }),
  notSent: (summary: string): SendNotice => ({
    tone: 'danger',
    text: `${summary ? quoted(summary) : 'This'} was not sent. Try again.`,
  }),
} satisfies Record<string, SendNotice | ((summary: string) => SendNotice)>;
