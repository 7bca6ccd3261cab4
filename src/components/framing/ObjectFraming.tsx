import type { ComponentProps } from 'react';

import { useCatalogObject } from '@/actions/catalog';
import { useRig } from '@/actions/rig';
import { QueryState } from '@/components/QueryState';
import { StackScreen } from '@/components/StackScreen';
import { useSensorField } from '@/hooks/use-sensor-field';

import { FramingEditor } from './FramingEditor';
import { FramingSkeleton } from './FramingSkeleton';
import { MissingOpticsState } from './MissingOpticsState';

interface Props extends Omit<
  ComponentProps<typeof FramingEditor>,
  'object' | 'field'
> {
  objectId: string;
}

/** Shows the editor once the object and the field of view are known. */
export const ObjectFraming = ({ objectId, ...editorProps }: Props) => {
  const objectQuery = useCatalogObject(objectId);
  const rigQuery = useRig();
  const { field } = useSensorField();
  if (objectQuery.data && field)
    return (
      <FramingEditor object={objectQuery.data} field={field} {...editorProps} />
    );

  return (
    <StackScreen title="Framing">
      <QueryState
        query={objectQuery}
        subject="this object"
        skeleton={<FramingSkeleton />}
      >
        {() => (
          <QueryState
            query={rigQuery}
            subject="your optics"
            skeleton={<FramingSkeleton />}
          >
            {() => <MissingOpticsState />}
          </QueryState>
        )}
      </QueryState>
    </StackScreen>
  );
};
