import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';

const MORE = 20;

/** The start of a list that is one of several on its page, and the button that shows more of it. */
export function useShown<Item>(
  items: readonly Item[],
  { first, label, onNearEnd }: { first: number; label?: string; onNearEnd?: () => void },
): { shown: Item[]; moreButton: ReactElement | null } {
  const [count, setCount] = useState(first);
  function showMore(): void {
    setCount(count + MORE);
    if (count + 2 * MORE >= items.length) onNearEnd?.();
  }
  return {
    shown: items.slice(0, count),
    moreButton:
      items.length > count ? (
        <Button isSmall look="quiet" label={label ?? t`Show more`} onPress={showMore} />
      ) : null,
  };
}
