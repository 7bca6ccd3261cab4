import { useRunImages } from '@/actions/images';
import type { Run } from '@/api/types.gen';
import { ImageTile } from '@/components/gallery/ImageTile';

interface Props {
  run: Run;
}

export const RunImages = ({ run }: Props) =>
  useRunImages(run).map((image) => (
    <ImageTile key={image.id} image={image} className="aspect-[5/2]" />
  ));
