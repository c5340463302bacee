import i18n from '../../i18n';
import { createIntegerSchema } from './integerSchema';

const schema = createIntegerSchema(i18n.getFixedT('en'), { min: 1, max: 5000 });

test.each(['1200', ' 1,200 ', 'HK$1,200', '$ 1200.00', '１，２００'])('%j is 1200', (text) => {
  expect(schema.parse(text)).toBe(1200);
});

test.each(['', '0', '5001', '12.5', '12,5', '-3', 'ten'])('%j names the valid range', (text) => {
  expect(schema.safeParse(text).error?.issues[0]?.message).toBe(
    'Enter a whole number from 1 to 5,000.',
  );
});
