/** The enhanced status codes (RFC 3463 and 7505) that blame the recipient's address or mailbox. */
const RECIPIENT_STATUS = /^5\.(1\.(1|2|3|6|10)|2\.[12])$/;
/** Policy (5.7.x) and the sender's own address (5.1.7, 5.1.8): mending the set-up lets the mail through. */
const SENDER_STATUS = /^5\.(7\.\d+|1\.[78])$/;
const BLAMES_SENDER = /sender|relay(ing|\s+access|\s+not)|to relay|authenticat|helo|client host|quota|limit/i;

/**
 * Whether a reply to `RCPT TO` refuses this recipient for good. Postfix also reports a refused sender, client
 * or relay at that step, and those would refuse everyone.
 */
export function refusesRecipient(reply: string): boolean {
  const [, code = '', status = '', words = ''] = /^(\d{3})[ -]?(\d\.\d+\.\d+)?(.*)/s.exec(reply) ?? [];
  if (!code.startsWith('5') || SENDER_STATUS.test(status)) return false;
  // An address may hold any word.
  const text = words.replace(/\S*@\S*/g, '');
  if (RECIPIENT_STATUS.test(status)) return !/sender/i.test(text);
  if (BLAMES_SENDER.test(text)) return false;
  return ['550', '551', '553'].includes(code) || /recipient/i.test(text);
}
