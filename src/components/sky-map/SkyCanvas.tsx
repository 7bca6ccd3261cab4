import { Canvas } from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import type { ViewportSize } from '@/astronomy/astronomy.types';
import { createSkyCamera } from '@/astronomy/sky-map/projection';
import { projectSkyFrame } from '@/astronomy/sky-map/sky-frame';
import type { Annotation, Rectangle } from '@/astronomy/sky-map/sky-map.types';
import { createStarCatalog } from '@/astronomy/sky-map/star-catalog';
import { openObject } from '@/helpers/navigation/planning-routes';
import {
  measureAnnotation,
  useLabelFonts,
} from '@/hooks/sky-map/use-label-fonts';
import type { SkyContents } from '@/hooks/sky-map/use-sky-contents';
import type { SkyView } from '@/hooks/sky-map/use-sky-view';
import { useColors } from '@/theme/use-colors';

import { createSkyGesture } from './create-sky-gesture';
import { SkyPicture } from './SkyPicture';

const MAX_ACCESSIBLE_TARGET_COUNT = 10;

/** A screen reader's alternative to tapping a target. */
const listAccessibilityActions = (annotations: Annotation[]) =>
  annotations
    .flatMap(({ kind, label, objectId }) =>
      kind === 'target' && objectId
        ? [{ name: objectId, label: `Open ${label}` }]
        : [],
    )
    .slice(0, MAX_ACCESSIBLE_TARGET_COUNT);

interface Props {
  contents: SkyContents;
  view: SkyView;
  viewport: ViewportSize;
  /** The areas that controls cover, which labels avoid. */
  obstacles: Rectangle[];
}

export const SkyCanvas = ({
  contents: { localSky, annotations },
  view,
  viewport,
  obstacles,
}: Props) => {
  const { attitude, zoom } = view;
  const colors = useColors();
  const fonts = useLabelFonts();
  const [catalog] = useState(createStarCatalog);
  // A shared value is copied to the UI thread once; a captured one again with every new scene.
  const sharedCatalog = useSharedValue(catalog);
  const scene = useMemo(
    () => ({
      localSky,
      obstacles,
      annotations: annotations.map((annotation) =>
        measureAnnotation(annotation, fonts),
      ),
    }),
    [localSky, obstacles, annotations, fonts],
  );
  const frame = useDerivedValue(() => {
    const camera = createSkyCamera(
      attitude.get(),
      zoom.get(),
      viewport,
      scene.localSky.localBasis,
    );
    return projectSkyFrame(camera, sharedCatalog.get(), scene);
  });

  return (
    <GestureDetector gesture={createSkyGesture(view, viewport, frame)}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label="Map of the sky"
        accessibilityActions={listAccessibilityActions(annotations)}
        onAccessibilityAction={({ nativeEvent }) =>
          openObject({ id: nativeEvent.actionName })
        }
        className="absolute inset-0"
      >
        <Canvas colorSpace="srgb" style={viewport}>
          {fonts && (
            <SkyPicture
              frame={frame}
              fonts={fonts}
              colors={colors}
              viewport={viewport}
            />
          )}
        </Canvas>
      </View>
    </GestureDetector>
  );
};
