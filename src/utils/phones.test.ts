import { formatPhone, formatPhoneInput, parsePhoneInput } from './phones';

const INPUTS = [
  ['9990000001', '+79990000001'],
  ['8 999 000-00-01', '+79990000001'],
  ['79990000001', '+79990000001'],
  ['+7 (999) 000 00 01', '+79990000001'],
  ['8 701 123 45 67', '+77011234567'],
  ['777 123 45 67', '+77771234567'],
  ['7 777 123 45 67', '+77771234567'],
  ['+49 151 23456789', '+4915123456789'],
];

function typeByCharacter(text) {
  return [...text].reduce((fieldText, character) => formatPhoneInput(fieldText + character), '');
}

test.each(INPUTS)('reads pasted %s as %s', (text, expectedPhone) => {
  expect(parsePhoneInput(formatPhoneInput(text))).toBe(expectedPhone);
});

test.each(INPUTS)('reads typed %s as %s', (text, expectedPhone) => {
  expect(parsePhoneInput(typeByCharacter(text))).toBe(expectedPhone);
});

test.each(['', '+', '999 000', '99900000012'])('finds no phone in "%s"', (text) => {
  expect(parsePhoneInput(formatPhoneInput(text))).toBeNull();
});

test('groups a +7 number for display', () => {
  expect(formatPhone('+79005550142')).toBe('+7\u00A0900\u00A0555-01-42');
});
