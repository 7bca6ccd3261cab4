import { View } from 'react-native';

import type { CatalogObject } from '@/api/types.gen';
import type { FieldOfView } from '@/astronomy/field-of-view';
import { FloatingHeader } from '@/components/FloatingHeader';
import { HeaderScrim } from '@/components/HeaderScrim';
import { MeasuredView } from '@/components/MeasuredView';
import { joinDetails } from '@/helpers/formatting/format-number';
import { useFrameRotation } from '@/hooks/framing/use-frame-rotation';
import { useGestureValue } from '@/hooks/framing/use-gesture-value';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import type { Framing } from '@/stores/reframing.store';
import { mergeClasses } from '@/theme/merge-classes';

import { FieldChip } from './FieldChip';
import { FramingActions } from './FramingActions';
import { FramingCanvas } from './FramingCanvas';
import { FramingPanel } from './FramingPanel';
import { FramingReadout } from './FramingReadout';
import { RotationRuler } from './RotationRuler';

interface Props {
  object: CatalogObject;
  field: FieldOfView;
  /** By default the frame starts on the object, north up. */
  initialFraming?: Framing;
  /** Whether the sequence editor waits for the result. */
  isReframing: boolean;
  onChangeTarget?: () => void;
}

export const FramingEditor = ({
  object,
  field,
  initialFraming,
  isReframing,
  onChangeTarget,
}: Props) => {
  const isLandscape = useIsLandscape();
  const center = useGestureValue({
    raHours: initialFraming?.centerRa ?? object.raHours,
    decDeg: initialFraming?.centerDec ?? object.decDeg,
  });
  const rotation = useFrameRotation(initialFraming?.rotationDeg ?? 0);
  const framing = {
    centerRa: center.snapshot.raHours,
    centerDec: center.snapshot.decDeg,
    rotationDeg: rotation.rotationDeg,
  };

  return (
    <View
      className={mergeClasses('flex-1 bg-inset', isLandscape && 'flex-row')}
    >
      <View className="flex-1 overflow-hidden">
        <MeasuredView testID="framing-viewport" className="flex-1">
          {(viewport) => (
            <FramingCanvas
              object={object}
              field={field}
              center={center}
              rotation={rotation}
              viewport={viewport}
              onChangeTarget={onChangeTarget}
            />
          )}
        </MeasuredView>
        <HeaderScrim />
        <FloatingHeader
          title={joinDetails('Framing', object.designations[0] ?? object.name)}
          trailing={<FieldChip field={field} />}
          dependsOnRig
        />
      </View>
      <FramingPanel>
        <FramingReadout framing={framing} />
        <RotationRuler rotation={rotation} />
        <FramingActions
          object={object}
          field={field}
          framing={framing}
          isReframing={isReframing}
        />
      </FramingPanel>
    </View>
  );
};
