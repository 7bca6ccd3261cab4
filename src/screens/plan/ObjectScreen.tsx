import { useLocalSearchParams } from 'expo-router';

import { useCatalogObject } from '@/actions/catalog';
import { ErrorState } from '@/components/ErrorState';
import { ObjectPage } from '@/components/object/ObjectPage';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';

export const ObjectScreen = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: object, error, refetch } = useCatalogObject(id);
  if (object) return <ObjectPage object={object} />;

  return (
    <StackScreen title="Object">
      {error ? (
        <ErrorState
          title="Couldn’t load this object"
          error={error}
          onRetry={refetch}
        />
      ) : (
        <>
          <Skeleton accessible aria-label="Loading" className="h-40" />
          <Skeleton className="h-11" />
          <Skeleton className="h-80" />
        </>
      )}
    </StackScreen>
  );
};
