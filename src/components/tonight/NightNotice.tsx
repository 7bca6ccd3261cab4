import { router } from 'expo-router';

import type { Night } from '@/api/types.gen';
import { NoticeCard } from '@/components/NoticeCard';

interface Props {
  night: Night;
}

/** Why the night failed or stopped. After a stop it leads to the Telescope tab, which has End night. */
export const NightNotice = ({ night: { state, notice } }: Props) => {
  if (state === 'failed')
    return (
      <NoticeCard tone="error" title="The night failed" message={notice} />
    );
  if (!notice) return null;
  if (state === 'idle')
    return (
      <NoticeCard
        tone="warning"
        title="Check the mount"
        message={notice}
        onPress={() => router.navigate('/telescope')}
      />
    );

  return <NoticeCard title="About this night" message={notice} />;
};
