import { IconButton } from '@/components/IconButton';
import { useIsOffline } from '@/stores/connection.store';

interface Props {
  accessibilityLabel: string;
  isDeleting: boolean;
  onPress: () => void;
}

export const DeleteRowButton = ({
  accessibilityLabel,
  isDeleting,
  onPress,
}: Props) => {
  const isOffline = useIsOffline();

  return (
    <IconButton
      icon="trash-can-outline"
      accessibilityLabel={accessibilityLabel}
      isBusy={isDeleting}
      isDisabled={isOffline}
      onPress={onPress}
      className="-mr-2"
    />
  );
};
