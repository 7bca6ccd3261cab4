import type { InfiniteData } from '@tanstack/react-query';

interface Identified {
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedList<Item> = InfiniteData<Page<Item>, string | undefined>;

type Comparator<Item> = (first: Item, second: Item) => number;

/** Spread into the infiniteQueryOptions of a paged endpoint. */
export const PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

/** Compares instants and not text, so that the UTC offset of a timestamp does not matter. */
export const createNewestFirstComparator =
  <Item>(getTimestamp: (item: Item) => string): Comparator<Item> =>
  (first, second) =>
    Date.parse(getTimestamp(second)) - Date.parse(getTimestamp(first));

export const removeRecord = <Item extends Identified>(
  items: Item[],
  id: string,
) => items.filter((item) => item.id !== id);

/** Replaces the item with the record's id or appends the record, then sorts if `compareItems` is given. */
export const upsertRecord = <Item extends Identified>(
  items: Item[],
  record: Item,
  compareItems?: Comparator<Item>,
) => {
  const updatedItems = items.some((item) => item.id === record.id)
    ? items.map((item) => (item.id === record.id ? record : item))
    : [...items, record];
  return compareItems ? updatedItems.sort(compareItems) : updatedItems;
};

const mapPageItems = <Item>(
  list: PagedList<Item>,
  getItems: (items: Item[], pageIndex: number) => Item[],
): PagedList<Item> => ({
  ...list,
  pages: list.pages.map((page, pageIndex) => ({
    ...page,
    items: getItems(page.items, pageIndex),
  })),
});

export const removePagedRecord = <Item extends Identified>(
  list: PagedList<Item>,
  id: string,
) => mapPageItems(list, (items) => removeRecord(items, id));

/** Puts the record in the page where it sorts. One that sorts after the loaded pages arrives with its own page. */
export const upsertPagedRecord = <Item extends Identified>(
  list: PagedList<Item>,
  record: Item,
  compareItems: Comparator<Item>,
) => {
  const targetPageIndex = list.pages.findIndex(
    ({ items, nextCursor }) =>
      nextCursor === null ||
      items.some(
        (item) => item.id === record.id || compareItems(record, item) < 0,
      ),
  );
  return mapPageItems(list, (items, pageIndex) =>
    pageIndex === targetPageIndex
      ? upsertRecord(items, record, compareItems)
      : removeRecord(items, record.id),
  );
};

/** The `select` of a paged query. */
export const flattenPages = <Item>({ pages }: { pages: Page<Item>[] }) =>
  pages.flatMap((page) => page.items);

export const findPagedRecord = <Item extends Identified>(
  list: { pages: Page<Item>[] } | undefined,
  id: string,
) => list && flattenPages(list).find((item) => item.id === id);
