const XML_COMMENT = /<!--[^<>]{0,300}-->/g;
const CALENDAR_STAMP = /^DTSTAMP:\w+/gm;

/** A file less the parts in which exporters write the time of the export, which no reader uses. */
export function withoutExportTime(bytes: Buffer): Buffer {
  const start = bytes.subarray(0, 100).toString().trimStart();
  const stamps = start.startsWith('<') ? XML_COMMENT : start.startsWith('BEGIN:VCALENDAR') && CALENDAR_STAMP;
  // Latin-1 keeps every byte as it is, whatever the file's encoding.
  return stamps ? Buffer.from(bytes.toString('latin1').replace(stamps, ''), 'latin1') : bytes;
}
