import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useSequences } from '@/actions/sequences';
import { useSite } from '@/actions/site';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { SequenceEditor } from '@/components/sequence-editor/SequenceEditor';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StackScreen } from '@/components/StackScreen';
import { NEW_SEQUENCE_ID } from '@/helpers/navigation/planning-routes';
import type { SequenceContent } from '@/helpers/parsing/sequence-form';
import { createDefaultOptions } from '@/helpers/sequence-defaults';

export const SequenceScreen = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: site } = useSite();
  const sequencesQuery = useSequences();
  const sequence = sequencesQuery.data?.find(
    (candidate) => candidate.id === id,
  );

  // Set once, so that the form outlives a change or a deletion from another phone.
  const [initialContent, setInitialContent] = useState<SequenceContent | null>(
    id === NEW_SEQUENCE_ID
      ? {
          name: '',
          targets: [],
          options: createDefaultOptions(site?.horizonAltDeg),
        }
      : null,
  );
  if (!initialContent && sequence?.options)
    setInitialContent({ ...sequence, options: sequence.options });

  if (initialContent)
    return (
      <SequenceEditor initialContent={initialContent} sequence={sequence} />
    );

  return (
    <StackScreen title="Edit sequence">
      <QueryState
        query={sequencesQuery}
        subject="this sequence"
        skeleton={<SkeletonRows hasThumbnail />}
      >
        {() => (
          <EmptyState
            icon="playlist-remove"
            title="Nothing to edit"
            message={
              sequence
                ? 'This sequence is edited in N.I.N.A.'
                : 'This sequence has been deleted.'
            }
            action={{
              label: 'Go to Plan',
              onPress: () => router.dismissTo('/plan'),
            }}
          />
        )}
      </QueryState>
    </StackScreen>
  );
};
