import type { ComponentProps } from 'react';

import type { ConfirmDialog } from './ConfirmDialog';

/** What a command's dialog says. */
export type Confirmation = Pick<
  ComponentProps<typeof ConfirmDialog>,
  'title' | 'message' | 'confirmLabel' | 'isDestructive'
>;
