import type { Task } from '@dispatch/domain';
import { type KeyboardEvent, type ReactElement, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { surfaces } from '@/components/layout';
import type { HomeProps } from '@/navigation/routes';
import { storedText, useStoredText } from '@/queries/use-stored-text';
import { MoveSheet } from '../../assign/move-sheet';
import { useIsNewShop } from '../../queries/tasks';
import { NeedsAttention } from './attention/needs-attention';
import { DayView } from './day/day-view';
import { FirstSteps } from './first-steps';
import { ListView } from './list/list-view';
import type { BoardView, ToolbarProps } from './parts/toolbar';
import { SearchSummary } from './search-summary';
import { createSelection, SelectionContext } from './selection/selection';
import { SelectionBar } from './selection/selection-bar';

const VIEW_PREFERENCE = 'board-view';

/** A task booked from Day starts on the date in view. */
export function openNewTask({ open, params }: Pick<HomeProps, 'open' | 'params'>): void {
  const isDay = (params.view ?? storedText(VIEW_PREFERENCE)) === 'day';
  open('NewTask', isDay ? { scheduledFor: params.date ?? 'today' } : undefined);
}

/** The Tasks tab: the same work as a List or as a Day. */
export function Board(home: HomeProps): ReactElement {
  const { open, params, setParams, isNarrow } = home;
  const [lastView, rememberView] = useStoredText(VIEW_PREFERENCE);
  const [selection] = useState(createSelection);
  const [assigning, setAssigning] = useState<Task | null>(null);
  const openTask = useCallback((id: string) => open('Task', { id }), [open]);
  const isNewShop = useIsNewShop();

  // Tasks that have left the screen must not be moved along with the next selection.
  const shown = JSON.stringify(params);
  useEffect(() => selection.getState().clear(), [selection, shown]);

  // A new shop starts on Day, and stays there once it has tasks. Later starts need not ask.
  useEffect(() => {
    if (isNewShop !== undefined && lastView === '') rememberView(isNewShop ? 'day' : 'list');
  });

  const chosenView = params.view ?? (lastView === '' && isNewShop !== false ? undefined : lastView);
  if (chosenView === undefined) return <View style={surfaces.page} />;

  const view: BoardView = chosenView === 'day' ? 'day' : 'list';
  const CurrentView = view === 'day' ? DayView : ListView;
  const toolbar: ToolbarProps = {
    view,
    onView(next) {
      rememberView(next);
      setParams({ view: next });
    },
  };
  const attention = (
    <>
      <NeedsAttention isNarrow={isNarrow} onOpen={openTask} />
      {view === 'day' && isNewShop && <FirstSteps open={open} />}
      {view === 'day' && params.q && !isNewShop && (
        <SearchSummary q={params.q} onList={() => setParams({ view: 'list' })} />
      )}
    </>
  );

  const keys = {
    onKeyDown({ key, target, currentTarget }: KeyboardEvent<HTMLElement>): void {
      // A sheet's keys bubble here too, although it is elsewhere in the page.
      if (key === 'Escape' && currentTarget.contains(target as Node)) selection.getState().clear();
    },
  };

  return (
    <SelectionContext value={selection}>
      <View style={surfaces.page} {...keys}>
        {/* Before the rows, so that the keyboard need not pass them all to reach it. */}
        <SelectionBar
          hasPane={home.coveredWidth > 0}
          isNarrow={isNarrow}
          onAdd={isNarrow ? () => openNewTask(home) : undefined}
        />
        <CurrentView
          {...home}
          {...{ toolbar, attention }}
          onOpen={openTask}
          onAssign={setAssigning}
        />
        {assigning && (
          <MoveSheet tasks={[assigning]} to="technician" onClose={() => setAssigning(null)} />
        )}
      </View>
    </SelectionContext>
  );
}
