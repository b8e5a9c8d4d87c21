import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';

const MORE = 20;

interface Options {
  first: number;
  label?: string;
  /** For a list that comes in pages: whether there is another, and how to ask for it. */
  hasMore?: boolean;
  onNearEnd?: () => void;
}

/** The start of a list that is one of several on its page, and the button that shows more of it. */
export function useShown<Item>(
  items: readonly Item[],
  { first, label, hasMore, onNearEnd }: Options,
): { shown: Item[]; moreButton: ReactElement | null } {
  const [count, setCount] = useState(first);
  function showMore(): void {
    setCount(count + MORE);
    if (count + 2 * MORE >= items.length) onNearEnd?.();
  }
  return {
    shown: items.slice(0, count),
    moreButton:
      items.length > count || hasMore ? (
        <Button isSmall look="quiet" label={label ?? 'Show more'} onPress={showMore} />
      ) : null,
  };
}
