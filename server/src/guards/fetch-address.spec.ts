// Nothing here opens a connection.
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fetchRule, isPublicAddress } from './fetch-address';

const rule = fetchRule({ fetchHosts: ['shop.internal:443', '10.0.0.5:8080', '[fd00::5]:80'] });

describe('which addresses may be fetched', () => {
  it.each(['93.184.215.14', '172.32.0.1', '2606:4700::1111'])('%s is public', (address) =>
    expect(isPublicAddress(address)).toBe(true),
  );

  it.each([
    ...['0.0.0.0', '127.0.0.1', '10.1.2.3', '172.16.0.1', '192.168.1.1', '169.254.169.254', '100.64.0.1'],
    ...['224.0.0.1', '255.255.255.255', '198.18.0.1', '::', '::1', 'fe80::1', 'fd00::1', 'ff02::1'],
    ...['::ffff:10.0.0.1', '::a00:1', '64:ff9b::a00:1', '2002:a00:1::', 'localhost', ''],
  ])('"%s" is not', (address) => expect(isPublicAddress(address)).toBe(false));

  it.each([
    'https://example.org/schedule.xml',
    'https://example.org:8443/',
    'https://SHOP.internal/api',
    'http://10.0.0.5:8080/',
    'http://[fd00::5]/',
  ])('allows %s', (url) => expect(() => rule.requireUrl(new URL(url))).not.toThrow());

  it.each([
    ['http://example.org/', 'noTls'],
    ['http://shop.internal/', 'noTls'],
    ['http://10.0.0.5:8081/', 'private'],
    ['https://0x7f.1/', 'private'],
    ['https://[::ffff:127.0.0.1]/', 'private'],
    ['https://user:secret@example.org/', 'notWeb'],
    ['file:///programme.xml', 'notWeb'],
  ])('refuses %s', (url, reason) => expect(() => rule.requireUrl(new URL(url))).toThrow(`fetch.${reason}`));

  it('refuses a private address however it is spelled', () => {
    const ranges = fc.constantFrom([10], [127], [192, 168], [169, 254], [172, 20]);
    const rest = fc.array(fc.nat(255), { minLength: 3, maxLength: 3 });
    fc.assert(
      fc.property(ranges, rest, (start, others) => {
        const bytes = [...start, ...others].slice(0, 4);
        const number = bytes.reduce((sum, byte) => sum * 256 + byte);
        const dotted = bytes.join('.');
        for (const host of [
          dotted,
          number,
          `0x${number.toString(16)}`,
          `[::ffff:${dotted}]`,
          `[::${dotted}]`,
        ])
          expect(() => rule.requireUrl(new URL(`https://${host}/`))).toThrow('fetch.private');
      }),
      { seed: 1 },
    );
  });

  it('lets only a listed name resolve to a private address', () => {
    expect(rule.mayConnect(new URL('https://shop.internal/'), '10.0.0.9')).toBe(true);
    expect(rule.mayConnect(new URL('https://example.org/'), '10.0.0.5')).toBe(false);
    expect(rule.mayConnect(new URL('https://example.org/'), '93.184.215.14')).toBe(true);
  });
});
