import type { CatalogObject } from '@/api/types.gen';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import type { PlanningNight } from '@/hooks/use-planning-night';

import { ObjectRow } from './ObjectRow';

interface Props {
  title?: string;
  objects: CatalogObject[];
  planning: PlanningNight | null;
  onSelect: (object: CatalogObject) => void;
}

/** Renders nothing without `objects`. */
export const ObjectList = ({ title, objects, planning, onSelect }: Props) =>
  objects.length > 0 && (
    <>
      {title && <SectionHeader title={title} />}
      <RowGroup>
        {objects.map((object) => (
          <ObjectRow
            key={object.id}
            object={object}
            planning={planning}
            onSelect={onSelect}
          />
        ))}
      </RowGroup>
    </>
  );
