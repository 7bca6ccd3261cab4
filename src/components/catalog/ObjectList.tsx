import type { CatalogObject } from '@/api/types.gen';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useThumbnailQueue } from '@/hooks/catalog/use-thumbnail-queue';
import type { PlanningNight } from '@/hooks/use-planning-night';

import { ObjectRow } from './ObjectRow';

interface Props {
  title?: string;
  objects: CatalogObject[];
  planning: PlanningNight | null;
  onSelect: (object: CatalogObject) => void;
}

/** Renders nothing without `objects`. */
export const ObjectList = ({ title, objects, ...rowProps }: Props) => {
  const { queuedIds, settleThumbnail } = useThumbnailQueue(
    objects.map(({ id }) => id),
  );
  if (objects.length === 0) return null;

  return (
    <>
      {title && <SectionHeader title={title} />}
      <RowGroup>
        {objects.map((object) => (
          <ObjectRow
            key={object.id}
            object={object}
            isThumbnailQueued={queuedIds.includes(object.id)}
            onThumbnailLoadEnd={settleThumbnail}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </>
  );
};
