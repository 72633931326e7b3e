import {
  extractCodeDigits,
  formatTimeInput,
  insertDateSeparators,
  insertTimeSeparator,
  parseTime,
} from './input-formats';

function typeKeys(keys, formatText) {
  return [...keys].reduce((text, key) => formatText(text + key), '');
}

test.each([
  ['14031972', '14/03/1972'],
  ['1/3/1972', '1/3/1972'],
  ['14-03-1972', '14/03/1972'],
  ['931972', '9/3/1972'],
])('formats the typed date %s as %s', (keys, expectedText) => {
  expect(typeKeys(keys, insertDateSeparators)).toBe(expectedText);
});

test('does not restore a slash that backspace removed', () => {
  expect(insertDateSeparators('14/03')).toBe('14/03');
});

test.each([
  ['630', '6:30'],
  ['130', '1:30'],
  ['1130', '11:30'],
  ['0115', '01:15'],
  ['1.15', '1:15'],
])('formats the typed time %s as %s', (keys, expectedText) => {
  expect(typeKeys(keys, insertTimeSeparator)).toBe(expectedText);
});

test.each([
  ['12:05 am', '00:05'],
  ['12:05 pm', '12:05'],
  ['7 pm', '19:00'],
  ['13:00 pm', null],
  ['6:60 am', null],
  ['11:5 am', null],
])('parses the time %s as %s', (text, expectedTime) => {
  expect(parseTime(text)).toBe(expectedTime);
});

test.each(['00:00', '09:05', '12:00', '23:59'])('parses the formatted time %s back', (time) => {
  expect(parseTime(formatTimeInput(time))).toBe(time);
});

test('extracts the code from a pasted SMS', () => {
  expect(extractCodeDigits('482 913 is your code. It expires in 5 minutes.')).toBe('482913');
});
