import fc from 'fast-check';
import { expect, test } from 'vitest';
import { text } from '@core/types/fields';
import { shortened } from '../../text/storable-text';
import { richText } from './clean-text';
import { sessionTypeOf } from './session-type';

test.each([
  ['<h2>Aims</h2><p>One\n two<br>three</p><hr><p>A &amp; B</p>', 'Aims\n\nOne two\nthree\n\nA & B'],
  [
    '<ul>\n<li><p>a</p></li>\n<li>b<ul><li>c</li></ul></li></ul><ol><li>x<li>y</ol>',
    '- a\n- b\n- c\n\n1. x\n2. y',
  ],
  [
    '<a href="https://a.example/x_(y)">the [map]</a> <a href="https://b.example/">https://b.example/</a>',
    '[the (map)](https://a.example/x_%28y%29) https://b.example/',
  ],
  ['<a href="javascript:alert(1)">tap</a><script>alert(1)</script><img src=x onerror=alert(1)>', 'tap'],
  ['Vec<T> and a < b, on <script> tags', 'Vec<T> and a < b, on <script> tags'],
  ['<p>Use Option<T></p>', 'Use Option<T>'],
  [
    '# Aims\r\n\r\n* **bold** one\r\n* <https://a.example>\r\n\r\n\r\n1) two',
    'Aims\n\n- bold one\n- https://a.example\n\n1. two',
  ],
  ['One<br>\ntwo\n\n<b>three</b>', 'One\ntwo\n\nthree'],
])('%j becomes %j', (source, expected) => expect(richText(source)).toBe(expected));

test('any text becomes text that the forms would accept', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(
      '<p>',
      '</a>',
      '<a href="https://a.example">',
      '&#0;',
      '&#xd800;',
      '\ud800',
      '\0',
      '<li>',
    ),
  );
  fc.assert(
    fc.property(
      fc.array(piece),
      (pieces) => text(10).safeParse(shortened(richText(pieces.join('')), 10)).success,
    ),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['lecture', 'Keynote: rivers', true, 'keynote'],
  ['talk', 'Keynote: rivers', true, 'talk'],
  ['devroom', 'Solar panel design', true, 'talk'],
  ['', 'PANEL: rivers', true, 'panel'],
  ['', 'Afternoon tea', false, 'break'],
  ['', 'Coffee chemistry', true, 'talk'],
  ['Breakout', 'Rivers', false, 'talk'],
])('kind %j with the title %j', (kind, title, hasSpeakers, type) =>
  expect(sessionTypeOf(kind, title, hasSpeakers)).toBe(type),
);
