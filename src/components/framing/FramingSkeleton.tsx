import { Skeleton } from '@/components/Skeleton';

export const FramingSkeleton = () => (
  <>
    <Skeleton accessible aria-label="Loading" className="h-96" />
    <Skeleton className="h-40" />
  </>
);
