import { expect, it } from 'vitest';
import { pastedAddresses } from './pasted-addresses';

it('reads each address once from columns and recipient lists, and keeps what is no address', () => {
  const text =
    '"Lovelace, Ada" <Ada@example.org>; grace@example.org\nada@example.org\tmailto:o\'neil@example.org, alan@home';
  expect(pastedAddresses(text)).toEqual({
    valid: ['ada@example.org', 'grace@example.org', "o'neil@example.org"],
    invalid: ['alan@home'],
  });
});
