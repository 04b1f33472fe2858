import fc from 'fast-check';
import { createFileName } from './fileName';

test.each([
  ['Außenwand Brașov 🏠', 'Außenwand Brașov 🏠.pdf'],
  ['Müller\'s "north" wall', "Müller's north wall.pdf"],
  ['Flat 3/4\\east: roof', 'Flat 3-4-east- roof.pdf'],
  ['<b>{{x}}', 'b {{x}}.pdf'],
  ['Wall #2, 50% done?', 'Wall 2, 50 done.pdf'],
  ['../../secret', '-..-secret.pdf'],
  [' .hidden. ', 'hidden.pdf'],
  ['two\nlines\u202E', 'two lines.pdf'],
  ['CON', '_CON.pdf'],
  ['lpt1.old', '_lpt1.old.pdf'],
  ['Concrete', 'Concrete.pdf'],
  ['...', 'Dewline.pdf'],
  ['🏠'.repeat(100), `${'🏠'.repeat(60)}.pdf`],
])('names %j as %j', (name, expectedFileName) => {
  expect(createFileName(name, 'pdf')).toBe(expectedFileName);
});

test('gives any text a visible name of at most 255 bytes, with no forbidden character', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.string({ unit: 'binary-ascii', maxLength: 1 }),
  );
  const property = fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), name => {
    const fileName = createFileName(name, 'json');
    expect(fileName).toMatch(/^(?![. ])[^/\\:|"<>?*\p{Cc}]+\.json$/u);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 1 });
});
