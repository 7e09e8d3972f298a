import { expect, test } from 'vitest';
import { refusesRecipient } from './smtp-replies';

test.each([
  [true, '550 5.1.1 <sender@example.org>: Recipient address rejected: User unknown in relay recipient table'],
  [true, '501 5.1.3 Bad recipient address syntax'],
  [true, '556 5.1.10 <a@example.org>: Recipient address rejected: Domain example.org does not accept mail'],
  [true, '504 5.5.2 <a@host>: Recipient address rejected: need fully-qualified address'],
  [true, '550 No such user here'],
  [true, '550-5.2.1 The mailbox is disabled\n550 5.2.1 Try another'],
  [false, '553 5.7.1 <forum@example.org>: Sender address rejected: not owned by user forum'],
  [false, '554 5.7.1 <a@example.org>: Relay access denied'],
  [false, '554 5.7.1 <a@example.org>: Recipient address rejected: Access denied'],
  [false, '550 5.1.0 <forum@example.org>: Sender address rejected: User unknown in virtual mailbox table'],
  [false, '504 5.5.2 <host>: Helo command rejected: need fully-qualified hostname'],
  [false, '550 relay not permitted'],
  [false, '530 Authentication required'],
  [false, '450 4.1.1 <a@example.org>: Recipient address rejected: unverified address'],
  [false, ''],
])('final is %s for "%s"', (final, reply) => expect(refusesRecipient(reply)).toBe(final));
