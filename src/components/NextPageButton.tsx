import { Button } from './Button';

interface Props {
  query: {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
  label: string;
}

/** Loads the next page of a paged query; renders nothing after the last one. */
export const NextPageButton = ({
  query: { hasNextPage, isFetchingNextPage, fetchNextPage },
  label,
}: Props) =>
  hasNextPage && (
    <Button
      label={label}
      variant="link"
      isBusy={isFetchingNextPage}
      onPress={fetchNextPage}
    />
  );
