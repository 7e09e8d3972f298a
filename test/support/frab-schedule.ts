export interface Talk {
  id?: string | number;
  title: string;
  /** ISO 8601 with an offset. */
  date: string;
  duration?: string;
  room?: string;
  track?: string;
  abstract?: string;
  speakers?: string[];
}

const escaped = (text: string | number = '') => String(text).replaceAll('&', '&amp;').replaceAll('<', '&lt;');

const event = ({
  id,
  title,
  date,
  duration = '00:45',
  room = 'Hall A',
  track,
  abstract,
  speakers = [],
}: Talk) => `
  <event id="${escaped(id)}">
    <date>${date}</date><duration>${duration}</duration><room>${escaped(room)}</room>
    <title>${escaped(title)}</title><track>${escaped(track)}</track><abstract>${escaped(abstract)}</abstract>
    <persons>${speakers.map((name) => `<person>${escaped(name)}</person>`).join('')}</persons>
  </event>`;

/** A schedule in frab's XML. */
export const frabSchedule = (talks: Talk[], acronym = 'river27') => `<?xml version="1.0" encoding="UTF-8"?>
<schedule>
  <conference><acronym>${acronym}</acronym><title>Forum ${acronym}</title></conference>
  <day index="1"><room name="Hall A">${talks.map(event).join('')}</room></day>
</schedule>`;
