import { useCatalogSearch } from '@/actions/catalog';
import type { CatalogObject } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NoticeCard } from '@/components/NoticeCard';
import { SkeletonRows } from '@/components/SkeletonRows';
import type { PlanningNight } from '@/hooks/use-planning-night';
import { useIsOffline } from '@/stores/connection.store';

import { ObjectList } from './ObjectList';

interface Props {
  query: string;
  planning: PlanningNight | null;
  onSelect: (object: CatalogObject) => void;
}

export const SearchResults = ({ query, planning, onSelect }: Props) => {
  const isOffline = useIsOffline();
  const { objects, isLoading, isBundledOnly, refetch } =
    useCatalogSearch(query);

  return (
    <>
      {isBundledOnly && (
        <NoticeCard
          title="Popular targets only"
          message="The whole catalogue needs the server."
          action={
            !isOffline && (
              <Button label="Retry" variant="link" onPress={refetch} />
            )
          }
        />
      )}
      <ObjectList objects={objects} planning={planning} onSelect={onSelect} />
      {objects.length === 0 && isLoading && <SkeletonRows hasThumbnail />}
      {objects.length === 0 && !isLoading && (
        <EmptyState
          icon="magnify"
          title="No object found"
          message="Try a catalogue number such as M31, NGC 7000 or Sh2-129, or a common name."
        />
      )}
    </>
  );
};
