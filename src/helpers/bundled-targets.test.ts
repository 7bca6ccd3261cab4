import { searchBundledTargets } from './bundled-targets';

describe('searchBundledTargets', () => {
  it.each(['M31', 'm 31', 'Messier 31', 'NGC 224', 'ngc0224', 'andromeda'])(
    'finds the Andromeda Galaxy first for %j',
    (query) => {
      expect(searchBundledTargets(query)[0].name).toBe('Andromeda Galaxy');
    },
  );

  it.each([
    ['M1', 'M1'],
    ['Pleiades', 'M45'],
    ['NGC 891', 'NGC 891'],
    ['IC 434', 'IC 434'],
    ['Sh2-129', 'Sh2-129'],
    ['C14', 'C14'],
  ])(
    'finds for %j first the object designated %s',
    (query, expectedDesignation) => {
      expect(searchBundledTargets(query)[0].designations).toContain(
        expectedDesignation,
      );
    },
  );

  it('prefers the start of a name to a later word', () => {
    expect(searchBundledTargets('horsehead')[0].name).toBe('Horsehead Nebula');
  });

  it('resolves all 110 Messier objects', () => {
    const designations = Array.from(
      { length: 110 },
      (_, index) => `M${index + 1}`,
    );

    const unresolved = designations.filter(
      (designation) =>
        !searchBundledTargets(designation)[0]?.designations.includes(
          designation,
        ),
    );

    expect(unresolved).toEqual([]);
  });

  it.each(['', '%', '_', "'", '|'])('finds nothing for %j', (query) => {
    expect(searchBundledTargets(query)).toEqual([]);
  });
});
