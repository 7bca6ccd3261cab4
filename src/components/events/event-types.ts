import type { EventType } from '@/api/types.gen';
import type { IconName } from '@/components/Icon';

interface EventTypeAppearance {
  filterLabel: string;
  icon: IconName;
  emptyTitle: string;
}

export const EVENT_TYPES: Record<EventType, EventTypeAppearance> = {
  frame: {
    filterLabel: 'Frames',
    icon: 'camera-iris',
    emptyTitle: 'No frames yet',
  },
  autofocus: {
    filterLabel: 'Autofocus',
    icon: 'focus-auto',
    emptyTitle: 'No autofocus runs yet',
  },
  platesolve: {
    filterLabel: 'Plate solves',
    icon: 'crosshairs-gps',
    emptyTitle: 'No plate solves yet',
  },
  meridianflip: {
    filterLabel: 'Flips',
    icon: 'rotate-360',
    emptyTitle: 'No meridian flips yet',
  },
  approval: {
    filterLabel: 'Approvals',
    icon: 'help-circle-outline',
    emptyTitle: 'No approvals yet',
  },
  error: {
    filterLabel: 'Errors',
    icon: 'alert-circle',
    emptyTitle: 'No errors',
  },
  info: {
    filterLabel: 'Info',
    icon: 'information-outline',
    emptyTitle: 'No messages yet',
  },
};
