import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import type { CatalogObject } from '@/api/types.gen';
import { BUNDLED_TARGETS } from '@/helpers/bundled-targets';
import { usePlanningNight } from '@/hooks/use-planning-night';
import { addRecentObject, usePlanningStore } from '@/stores/planning.store';

import { ObjectList } from './ObjectList';
import { SearchResults } from './SearchResults';
import { SuggestedObjects, SUGGESTION_COUNT } from './SuggestedObjects';

const POPULAR_TARGETS = BUNDLED_TARGETS.slice(0, SUGGESTION_COUNT);

interface Props {
  query: string;
  onSelect: (object: CatalogObject) => void;
}

/** The matches of `query`; while it is blank, recent and suggested objects, which need no keyboard. */
export const CatalogResults = ({ query, onSelect }: Props) => {
  const planning = usePlanningNight();
  const recentObjects = usePlanningStore((state) => state.recentObjects);
  const trimmedQuery = query.trim();

  const selectObject = useCallback(
    (object: CatalogObject) => {
      Keyboard.dismiss();
      addRecentObject(object);
      onSelect(object);
    },
    [onSelect],
  );

  if (trimmedQuery !== '')
    return (
      <SearchResults
        query={trimmedQuery}
        planning={planning}
        onSelect={selectObject}
      />
    );

  return (
    <>
      <ObjectList
        title="Recent"
        objects={recentObjects}
        planning={planning}
        onSelect={selectObject}
      />
      {planning ? (
        <SuggestedObjects planning={planning} onSelect={selectObject} />
      ) : (
        <ObjectList
          title="Popular"
          objects={POPULAR_TARGETS}
          planning={null}
          onSelect={selectObject}
        />
      )}
    </>
  );
};
