import type { DevelopLevel } from '@/api/types.gen';

export const DEVELOP_LEVELS: Record<
  DevelopLevel,
  { title: string; description: string }
> = {
  quick: { title: 'Quick', description: 'Stack and stretch' },
  standard: {
    title: 'Standard',
    description: 'Also removes gradients and balances colour',
  },
  full: {
    title: 'Full',
    description: 'Also reduces noise and brings out detail',
  },
};
