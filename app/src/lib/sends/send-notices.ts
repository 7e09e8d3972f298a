import { phrase, type Text } from '@core/types/messages/phrase';

export interface SendNotice {
  tone: 'go' | 'cue' | 'danger';
  text: Text;
  /** It stays true while the draft is edited. */
  lasting?: true;
}

const LONGEST_SUMMARY = 60;

function shortened(summary: string): string {
  const characters = [...new Intl.Segmenter().segment(summary)].map(({ segment }) => segment);
  return `${characters.slice(0, LONGEST_SUMMARY).join('')}${characters.length > LONGEST_SUMMARY ? '…' : ''}`;
}

/** What the app says of a send whose answer was lost. */
export const sendNotices = {
  unknown: {
    tone: 'cue',
    text: phrase('ui.sendUnknown'),
    lasting: true,
  },
  offline: { tone: 'danger', text: phrase('common.offlineRetry') },
  correctable: {
    tone: 'cue',
    text: phrase('ui.sendCorrectable'),
    lasting: true,
  },
  versionSent: { tone: 'cue', text: phrase('ui.versionSent') },
  sent: (summary: string): SendNotice => ({
    tone: 'go',
    text: summary ? phrase('ui.sent', { summary: shortened(summary) }) : phrase('ui.lastSent'),
  }),
  notSent: (summary: string): SendNotice => ({
    tone: 'danger',
    text: summary ? phrase('ui.notSent', { summary: shortened(summary) }) : phrase('ui.thisNotSent'),
  }),
} satisfies Record<string, SendNotice | ((summary: string) => SendNotice)>;
