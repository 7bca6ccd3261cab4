import {
  createNewestFirstComparator,
  removePagedRecord,
  upsertPagedRecord,
  upsertRecord,
} from './record-lists';

const compareRecords = createNewestFirstComparator((record) => record.at);

const buildRecord = (minute, fields = {}) => ({
  id: String(minute),
  at: `2026-10-17T22:${minute}:00Z`,
  ...fields,
});

const buildList = (lastCursor) => ({
  pageParams: [undefined, 'second'],
  pages: [
    { items: [buildRecord(50), buildRecord(40)], nextCursor: 'second' },
    { items: [buildRecord(30), buildRecord(20)], nextCursor: lastCursor },
  ],
});

const listIdsByPage = (list) =>
  list.pages.map((page) => page.items.map((item) => item.id).join(' '));

describe('upsertRecord', () => {
  it('replaces a record in place', () => {
    const changedRecord = buildRecord(20, { hfr: 2 });

    expect(
      upsertRecord([buildRecord(20), buildRecord(30)], changedRecord),
    ).toEqual([changedRecord, buildRecord(30)]);
  });

  it('orders timestamps by instant, whatever their offset', () => {
    const newerRecord = { id: 'newer', at: '2026-10-17T22:10:00Z' };
    const olderRecord = {
      id: 'older',
      at: '2026-10-17T23:50:00.1234567+02:00',
    };

    expect(upsertRecord([newerRecord], olderRecord, compareRecords)).toEqual([
      newerRecord,
      olderRecord,
    ]);
  });
});

describe('upsertPagedRecord', () => {
  it.each([
    ['puts a new record first', 55, ['55 50 40', '30 20']],
    ['puts a late record in its page', 25, ['50 40', '30 25 20']],
    ['keeps a repeated record once', 20, ['50 40', '30 20']],
    [
      'leaves an older record to the page that is not loaded',
      10,
      ['50 40', '30 20'],
    ],
  ])('%s', (_title, minute, expected) => {
    expect(
      listIdsByPage(
        upsertPagedRecord(
          buildList('third'),
          buildRecord(minute),
          compareRecords,
        ),
      ),
    ).toEqual(expected);
  });

  it('appends an older record to a complete list', () => {
    expect(
      listIdsByPage(
        upsertPagedRecord(buildList(null), buildRecord(10), compareRecords),
      ),
    ).toEqual(['50 40', '30 20 10']);
  });
});

describe('removePagedRecord', () => {
  it('removes a record from a later page', () => {
    expect(listIdsByPage(removePagedRecord(buildList(null), '30'))).toEqual([
      '50 40',
      '20',
    ]);
  });
});
