import type { AnnotationKind } from '@/astronomy/sky-map/sky-map.types';
import type { ColorToken } from '@/theme/tokens';

interface LabelStyle {
  font: 'large' | 'medium' | 'small';
  color: ColorToken;
}

export const LABEL_STYLES: Record<AnnotationKind, LabelStyle> = {
  telescope: { font: 'medium', color: 'skyLabel' },
  compass: { font: 'large', color: 'skyLabel' },
  sun: { font: 'medium', color: 'planet' },
  moon: { font: 'medium', color: 'planet' },
  planet: { font: 'medium', color: 'planet' },
  target: { font: 'medium', color: 'skyLabel' },
  star: { font: 'small', color: 'skyLabelMuted' },
  constellation: { font: 'small', color: 'constellationName' },
};
