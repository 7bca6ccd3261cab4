import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';

export const UnpairedRigState = () => (
  <EmptyState
    icon="telescope"
    title="No rig paired"
    message="Pair the computer that runs N.I.N.A. to see its frames and control its devices."
    action={{ label: 'Pair your rig', onPress: () => router.push('/rig') }}
  />
);
