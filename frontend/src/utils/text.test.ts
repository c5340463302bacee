import { preventNameBreaks } from './text';

test('the characters of a short Chinese name are joined', () => {
  expect(preventNameBreaks('Carmen 歐陽嘉雯')).toBe('Carmen 歐\u2060陽\u2060嘉\u2060雯');
});

test('a longer Chinese name can still wrap', () => {
  expect(preventNameBreaks('觀塘排練室')).toBe('觀塘排練室');
});
