import type { SkyImage } from '@/api/types.gen';
import { Text } from '@/components/Text';

interface Props {
  skyImage: SkyImage;
  className?: string;
}

export const SkyImageCredit = ({
  skyImage: { kind, credits },
  className,
}: Props) => (
  <Text
    variant="small"
    color="textMuted"
    numberOfLines={2}
    className={className}
  >
    {kind === 'illustration'
      ? 'Illustration'
      : ['Photo', credits.join(', ')].filter(Boolean).join(': ')}
  </Text>
);
