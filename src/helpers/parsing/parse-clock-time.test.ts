import { parseClockTime } from './parse-clock-time';

describe('parseClockTime', () => {
  it.each([
    ['04:30', '04:30'],
    ['4.30', '04:30'],
    ['4,30', '04:30'],
    ['430', '04:30'],
    ['0430', '04:30'],
    [' 4 ', '04:00'],
    ['24:00', '00:00'],
    ['11:15 PM', '23:15'],
    ['12am', '00:00'],
  ])('reads %j as %s', (text, expectedTime) => {
    expect(parseClockTime(text)).toBe(expectedTime);
  });

  it.each(['', 'dawn', '25', '4:60', '4.5', '13 pm'])('rejects %j', (text) => {
    expect(parseClockTime(text)).toBeNull();
  });
});
