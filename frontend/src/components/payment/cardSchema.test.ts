import i18n from '../../i18n';
import { createCardSchema, formatCardNumber, formatExpiry } from './cardSchema';

const VALID_FORM = { number: '4242 4242 4242 4242', expiry: '01/27', securityCode: '123' };
const schema = createCardSchema(i18n.t, Date.parse('2027-01-08'));

test('a card that expires this month is accepted', () => {
  expect(schema.parse(VALID_FORM)).toEqual({
    number: '4242424242424242',
    expiryMonth: 1,
    expiryYear: 2027,
    securityCode: '123',
  });
});

test.each([
  [{ number: '4242 4242 4242 4241' }, 'Check the card number.'],
  [{ expiry: '12/26' }, 'This card has expired.'],
  [{ expiry: '13/30' }, 'Enter it as MM/YY.'],
  [{ securityCode: '12' }, 'Enter 3 or 4 digits.'],
])('%j is refused with "%s"', (changes, expectedMessage) => {
  const { error } = schema.safeParse({ ...VALID_FORM, ...changes });

  expect(error?.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});

test('full-width card digits are grouped in fours', () => {
  expect(formatCardNumber('４２４２-４２４２４')).toBe('4242 4242 4');
});

test.each(['0328', '3/28', '03 / 2028', '０３／２８'])('expiry %s becomes 03/28', (typedExpiry) => {
  expect(formatExpiry(typedExpiry)).toBe('03/28');
});
