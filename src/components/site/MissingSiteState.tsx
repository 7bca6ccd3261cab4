import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSite } from '@/actions/site';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';

interface Props {
  /** What the site is needed for. */
  message: string;
  skeleton: ReactNode;
}

/** Replaces content that needs the site, while the site is loading or not set. */
export const MissingSiteState = ({ message, skeleton }: Props) => (
  <QueryState query={useSite()} subject="your site" skeleton={skeleton}>
    {() => (
      <EmptyState
        icon="map-marker-outline"
        title="Where do you observe?"
        message={message}
        action={{
          label: 'Set your site',
          variant: 'secondary',
          onPress: () => router.push('/site'),
        }}
      />
    )}
  </QueryState>
);
