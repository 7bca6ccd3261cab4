import { Skeleton } from '@/components/Skeleton';

export const FramingSkeleton = () => (
  <>
    <Skeleton
      accessible
      aria-label="Loading"
      className="-mx-4 aspect-[2/3] rounded-none"
    />
    <Skeleton className="h-40" />
  </>
);
