import type { ComponentProps } from 'react';

import { MAX_QUERY_LENGTH } from '@/actions/catalog';
import { SearchField } from '@/components/SearchField';

type Props = Omit<ComponentProps<typeof SearchField>, 'label'>;

export const CatalogSearchField = (props: Props) => (
  <SearchField
    label="Search the catalogue"
    placeholder="M31, NGC 7000, Rosette…"
    maxLength={MAX_QUERY_LENGTH}
    {...props}
  />
);
