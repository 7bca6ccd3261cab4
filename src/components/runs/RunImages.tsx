import { useRunImages } from '@/actions/images';
import { ImageTile } from '@/components/gallery/ImageTile';

interface Props {
  runId: string;
}

export const RunImages = ({ runId }: Props) =>
  useRunImages(runId).map((image) => (
    <ImageTile key={image.id} image={image} className="aspect-[2/1]" />
  ));
