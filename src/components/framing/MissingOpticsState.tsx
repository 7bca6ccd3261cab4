import { EmptyState } from '@/components/EmptyState';
import { OpticsSheet } from '@/components/plan/OpticsSheet';
import { useDisclosure } from '@/hooks/use-disclosure';

export const MissingOpticsState = () => {
  const opticsSheet = useDisclosure();

  return (
    <>
      <EmptyState
        icon="crop-free"
        title="How wide is your field?"
        message="No rig has reported its optics yet. Enter your focal length and sensor size to see your frame on the sky."
        action={{ label: 'Enter your optics', onPress: opticsSheet.openModal }}
      />
      <OpticsSheet
        isOpen={opticsSheet.isOpen}
        onClose={opticsSheet.closeModal}
      />
    </>
  );
};
