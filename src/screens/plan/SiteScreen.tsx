import { useSite } from '@/actions/site';
import { ErrorState } from '@/components/ErrorState';
import { SITE_SCREEN_TITLE, SiteForm } from '@/components/site/SiteForm';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StackScreen } from '@/components/StackScreen';

export const SiteScreen = () => {
  const { data: site, error, refetch } = useSite();
  if (site !== undefined) return <SiteForm site={site} />;

  return (
    <StackScreen title={SITE_SCREEN_TITLE}>
      {error ? (
        <ErrorState
          title="Couldn’t load your site"
          error={error}
          onRetry={refetch}
        />
      ) : (
        <SkeletonRows />
      )}
    </StackScreen>
  );
};
