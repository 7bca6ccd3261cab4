import { useNightList } from '@/actions/nights';
import { Icon } from '@/components/Icon';
import { NextPageButton } from '@/components/NextPageButton';
import { QueryState } from '@/components/QueryState';
import { RadioOption } from '@/components/RadioOption';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount, joinDetails } from '@/helpers/formatting/format-number';
import { formatNightName } from '@/helpers/formatting/format-time';
import { useDisclosure } from '@/hooks/use-disclosure';

interface Props {
  nightId: string;
  onSelect: (nightId: string) => void;
}

const NightOptions = ({ nightId, onSelect }: Props) => {
  const nightsQuery = useNightList();

  return (
    <>
      <QueryState query={nightsQuery} subject="your nights">
        {(nights) =>
          nights.map(({ id, date, targetName, frameCount }) => (
            <RadioOption
              key={id}
              title={formatNightName(date)}
              description={joinDetails(
                targetName,
                formatCount(frameCount, 'frame'),
              )}
              isSelected={id === nightId}
              onSelect={() => onSelect(id)}
            />
          ))
        }
      </QueryState>
      <NextPageButton query={nightsQuery} label="Earlier nights" />
    </>
  );
};

/** Names the night on display, and opens the list of earlier ones. */
export const NightSelector = ({ nightId, onSelect }: Props) => {
  const sheet = useDisclosure();
  const night = useNightList().data?.find(({ id }) => id === nightId);

  const selectNight = (id: string) => {
    sheet.closeModal();
    onSelect(id);
  };

  return (
    <>
      <Touchable
        accessibilityHint="Shows earlier nights"
        onPress={sheet.openModal}
        className="-mb-2 min-h-11 flex-row items-center gap-1"
      >
        <Text variant="bodyStrong">
          {night ? formatNightName(night.date) : 'Nights'}
        </Text>
        <Icon name="chevron-down" size={20} color="accent" />
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          className="flex-1 pl-2 text-right"
        >
          {night?.targetName}
        </Text>
      </Touchable>
      <Sheet isOpen={sheet.isOpen} title="Nights" onClose={sheet.closeModal}>
        <NightOptions nightId={nightId} onSelect={selectNight} />
      </Sheet>
    </>
  );
};
