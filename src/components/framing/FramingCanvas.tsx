import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { CatalogObject } from '@/api/types.gen';
import { ARCMIN_PER_DEGREE } from '@/astronomy/angles';
import type { Equatorial, ViewportSize } from '@/astronomy/astronomy.types';
import { computeSeparationDeg } from '@/astronomy/coordinates';
import type { FieldOfView } from '@/astronomy/field-of-view';
import { computeTangentSpanDeg } from '@/astronomy/framing-view';
import { IconButton } from '@/components/IconButton';
import { PictureScrim } from '@/components/PictureScrim';
import { SafeArea } from '@/components/SafeArea';
import { clampValue } from '@/helpers/clamp-value';
import type { FrameRotation } from '@/hooks/framing/use-frame-rotation';
import { useFramingCamera } from '@/hooks/framing/use-framing-camera';
import { useFramingGesture } from '@/hooks/framing/use-framing-gesture';
import type { GestureValue } from '@/hooks/framing/use-gesture-value';
import { useSkyImageLayers } from '@/hooks/framing/use-sky-image-layers';

import { createFrameAccessibilityProps } from './frame-accessibility';
import { FramingCompass } from './FramingCompass';
import { ObjectOutline } from './ObjectOutline';
import { ScaleBar } from './ScaleBar';
import { SensorFrame } from './SensorFrame';
import { SkyImageCaption } from './SkyImageCaption';
import { SkyImageLayer } from './SkyImageLayer';

/** The shares of the viewport that the frame may fill at any rotation; the header and captions take height. */
const WIDTH_SHARE = 0.96;
const HEIGHT_SHARE = 0.72;
/** The first view shows a large object up to this multiple of the frame's diagonal. */
const MAX_SPAN_RATIO = 2;
const CENTERED_TOLERANCE_DEG = 0.001;

const computeBaseScalePtPerDeg = (
  frameSize: FieldOfView,
  { sizeArcmin }: CatalogObject,
  { width, height }: ViewportSize,
) => {
  const diagonalDeg = Math.hypot(frameSize.widthDeg, frameSize.heightDeg);
  const spanDeg = clampValue(
    (sizeArcmin ?? 0) / ARCMIN_PER_DEGREE,
    diagonalDeg,
    diagonalDeg * MAX_SPAN_RATIO,
  );
  return Math.min(width * WIDTH_SHARE, height * HEIGHT_SHARE) / spanDeg;
};

interface Props {
  object: CatalogObject;
  field: FieldOfView;
  center: GestureValue<Equatorial>;
  rotation: FrameRotation;
  viewport: ViewportSize;
  onChangeTarget?: () => void;
}

export const FramingCanvas = ({
  object,
  field,
  center,
  rotation,
  viewport,
  onChangeTarget,
}: Props) => {
  const frameSize = {
    widthDeg: computeTangentSpanDeg(field.widthDeg),
    heightDeg: computeTangentSpanDeg(field.heightDeg),
  };
  const camera = useFramingCamera(
    center,
    computeBaseScalePtPerDeg(frameSize, object, viewport),
  );
  const gesture = useFramingGesture({
    camera,
    rotation,
    viewport,
    frameHeightDeg: frameSize.heightDeg,
  });
  const images = useSkyImageLayers(camera.settledView, viewport);
  const { raHours, decDeg } = object;
  const isOffCenter =
    computeSeparationDeg(center.snapshot, object) > CENTERED_TOLERANCE_DEG;

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1"
          {...createFrameAccessibilityProps(camera)}
        >
          <View className="pointer-events-none flex-1 items-center justify-center">
            {!images.loadedLayer && (
              <ObjectOutline object={object} view={camera.view} />
            )}
            {images.layers.map((layer) => (
              <SkyImageLayer
                key={layer.key}
                layer={layer}
                view={camera.view}
                isLoaded={layer === images.loadedLayer}
                onLoad={images.setLoadedLayer}
                onError={images.setFailedUrl}
              />
            ))}
            <PictureScrim className="h-44" />
            <SensorFrame
              camera={camera}
              rotationDeg={rotation.sharedDeg}
              size={frameSize}
            />
          </View>
        </View>
      </GestureDetector>
      <SafeArea
        edges={['left']}
        pointerEvents="box-none"
        className="absolute inset-x-5 bottom-8 flex-row items-end gap-2"
      >
        <View pointerEvents="box-none" className="flex-1 items-start gap-1.5">
          <ScaleBar camera={camera} />
          <SkyImageCaption images={images} />
        </View>
        {isOffCenter && (
          <IconButton
            icon="image-filter-center-focus"
            color="text"
            accessibilityLabel={`Centre on ${object.name}`}
            onPress={() => camera.moveFrame({ raHours, decDeg })}
            className="bg-panel"
          />
        )}
        {onChangeTarget && (
          <IconButton
            icon="magnify"
            color="text"
            accessibilityLabel="Change target"
            onPress={onChangeTarget}
            className="bg-panel"
          />
        )}
        <FramingCompass />
      </SafeArea>
    </>
  );
};
