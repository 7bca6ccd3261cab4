import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { useHeroHeight } from '@/hooks/tonight/use-hero-height';

export const NightCardSkeleton = () => (
  <Card accessible aria-label="Loading" aria-busy className="p-0 pb-4">
    <Skeleton className="rounded-none" style={{ height: useHeroHeight() }} />
    <Skeleton className="mx-4 mt-3 h-7 rounded-lg" />
    <Skeleton className="mx-4 mt-1.5 h-8 rounded-lg" />
  </Card>
);
