import type { ReactElement } from 'react';
import { isGone, NotLoaded } from './load-state';
import { Page } from './page';
import type { Loadable } from '@/queries/use-paged';

interface Props<Data> {
  query: Loadable & { data: Data | undefined };
  /** For a form, whose draft must stay on the screen. */
  keepsDeleted?: boolean;
  children: (data: Data) => ReactElement;
}

/** A screen for one record. Its last copy outlives a failed refresh, but not its deletion. */
export function Loaded<Data>({ query, keepsDeleted, children }: Props<Data>): ReactElement {
  if (query.data !== undefined && (keepsDeleted || !isGone(query.error)))
    return children(query.data);
  return (
    <Page>
      <NotLoaded query={query} />
    </Page>
  );
}
