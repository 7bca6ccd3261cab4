import { useActiveDevelopments } from '@/actions/developments';
import type { Development } from '@/api/types.gen';

import { DevelopmentCard } from './DevelopmentCard';

interface Props {
  isIncluded?: (development: Development) => boolean;
}

export const ActiveDevelopments = ({ isIncluded = () => true }: Props) => {
  const { data: developments = [] } = useActiveDevelopments();

  return developments
    .filter(isIncluded)
    .map((development) => (
      <DevelopmentCard key={development.id} development={development} />
    ));
};
