import type { FieldOfView } from '@/astronomy/field-of-view';
import { DotChip } from '@/components/DotChip';
import { OpticsSheet } from '@/components/plan/OpticsSheet';
import { Touchable } from '@/components/Touchable';
import { formatFieldOfView } from '@/helpers/descriptions/describe-object';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useSensorField } from '@/hooks/use-sensor-field';

interface Props {
  field: FieldOfView;
}

/** Shows the field of view, and lets the user change optics that they typed. */
export const FieldChip = ({ field }: Props) => {
  const { isFromRig } = useSensorField();
  const opticsSheet = useDisclosure();
  const label = formatFieldOfView(field);
  if (isFromRig) return <DotChip label={label} />;

  return (
    <>
      <Touchable
        aria-label={`Change your field of view, ${label}`}
        onPress={opticsSheet.openModal}
        className="min-h-11 justify-center"
      >
        <DotChip label={label} icon="pencil-outline" iconColor="accent" />
      </Touchable>
      <OpticsSheet
        isOpen={opticsSheet.isOpen}
        onClose={opticsSheet.closeModal}
      />
    </>
  );
};
