import * as fc from 'fast-check';
import { degrees, email, newPassword, price, text, wholeNumber } from '../../validation/fields.js';
import { dispenserForm, reportForm } from '../../validation/forms.js';

const messageFor = (schema, input) => schema.safeParse(input).error?.issues[0].message;

test.each([
  ['1,85', '1.85'],
  [' 1.850 ', '1.850'],
  ['0,859', '0.859'],
  [',5', '0.5'],
  ['24 280', '24280'],
  ['24\u202f280,5', '24280.5'],
  ['24,280.50', '24280.50'],
  ['24.280,50', '24280.50'],
  ['1,234,567', '1234567'],
  [1.85, '1.85'],
])('the price %p is %s', (typed, clean) => expect(price.parse(typed)).toBe(clean));

test.each([
  ['24,280', '24,280 can be read two ways. Type 24280 or 24.280'],
  ['1,850', '1,850 can be read two ways. Type 1850 or 1.850'],
  ['1,8,5', 'Enter a price such as 1.85'],
  ['1 85', 'Enter a price such as 1.85'],
  ['', 'Enter a price such as 1.85'],
  ['-1', 'A price cannot be negative'],
  ['1.8501', 'Use at most 3 decimal places'],
])('the price %p is refused', (typed, message) => expect(messageFor(price, typed)).toBe(message));

test('whatever is typed as a price is refused, or gives a plain decimal that the server reads the same way', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789 ,.-'), maxLength: 12 }), (typed) => {
      const { success, data } = price.safeParse(typed);
      fc.pre(success);
      expect(data).toMatch(/^\d+(\.\d+)?$/);
      expect(price.parse(data)).toBe(data);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a comma in degrees can only be a decimal comma', () => {
  expect(degrees(90).parse('−52,520')).toBe(-52.52);
  expect(messageFor(degrees(90), '91')).toBe('Enter degrees from -90 to 90');
});

test('whole numbers, emails and text are cleaned, and lengths count characters', () => {
  expect(wholeNumber(1, 99).parse(' 07 ')).toBe(7);
  expect(email.parse(' Admin@Example.COM ')).toBe('admin@example.com');
  expect(text(2).parse(' 🛢🛢 ')).toBe('🛢🛢');
  expect(text(1).parse('o\u0302\u0301')).toBe('ố');
  expect(messageFor(text(2), 'abc')).toBe('Use at most 2 characters');
  expect(messageFor(newPassword, 'é'.repeat(37))).toMatch(/shorter password/);
});

test('a dispenser needs both coordinates or neither, and distinct nozzle numbers', () => {
  const nozzle = { number: 1, grade: 'Diesel', unitPrice: '1' };
  const dispenser = { siteId: '01900000-0000-7000-8000-000000000000', name: 'Pump 1', pumpNumber: 1 };
  expect(dispenserForm.parse({ ...dispenser, lat: ' ', lng: '' })).toMatchObject({ lat: null, lng: null });
  expect(messageFor(dispenserForm, { ...dispenser, lat: '1', lng: '' })).toMatch(/both latitude and longitude/);
  expect(messageFor(dispenserForm, { ...dispenser, nozzles: [nozzle, nozzle] })).toBe('Nozzle 1 is listed twice');
});

test('a range includes both its ends', () => {
  const leapYear = { type: 'sales_summary', from: '2024-01-01', to: '2024-12-31' };
  expect(reportForm.parse(leapYear)).toEqual(leapYear);
  expect(messageFor(reportForm, { ...leapYear, to: '2025-01-01' })).toBe('Choose at most 366 days. This range has 367');
});
