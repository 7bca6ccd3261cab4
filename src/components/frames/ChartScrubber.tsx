import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { AxisRange } from '@/components/charts/plot-scale';
import { AXIS_LABEL_WIDTH_PT } from '@/components/charts/PlotArea';
import { createSliderAccessibilityProps } from '@/components/slider-accessibility';
import { formatFrameName } from '@/helpers/descriptions/describe-frame';
import { findNearestPoint, type TimelinePoint } from '@/helpers/frame-timeline';

/** A drag that first covers this distance horizontally scrubs; vertically, it scrolls. */
const DRAG_THRESHOLD_PT = 8;

interface Props {
  points: TimelinePoint[];
  timeAxis: AxisRange;
  activePoint: TimelinePoint;
  onSelect: (pointId: string) => void;
}

/** Covers the charts, and selects a frame by a tap, a horizontal drag or a screen reader's swipe. */
export const ChartScrubber = ({
  points,
  timeAxis,
  activePoint,
  onSelect,
}: Props) => {
  const [width, setWidth] = useState(0);

  const selectNearestPoint = ({ x }: { x: number }) => {
    const fraction = (x - AXIS_LABEL_WIDTH_PT) / (width - AXIS_LABEL_WIDTH_PT);
    const point = findNearestPoint(
      points,
      timeAxis.min + fraction * (timeAxis.max - timeAxis.min),
    );
    if (point) onSelect(point.id);
  };

  const selectNeighbor = (offset: number) => {
    const neighbor = points[points.indexOf(activePoint) + offset];
    if (neighbor) onSelect(neighbor.id);
  };

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
    .failOffsetY([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
    .onUpdate(selectNearestPoint);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD_PT)
    .onStart(selectNearestPoint);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        collapsable={false}
        {...createSliderAccessibilityProps(selectNeighbor)}
        aria-label="Frame shown in the charts"
        aria-valuetext={formatFrameName(activePoint)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="absolute inset-0"
      />
    </GestureDetector>
  );
};
