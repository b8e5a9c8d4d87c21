import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Option } from '../lists/option';
import { Sheet } from '../sheets/sheet';
import type { PinGroup } from './groups';
import type { MapPin, MapViewProps } from './types';

/** Opens a group's only pin, or else asks which one is meant. */
export function usePinChooser(onPinPress: MapViewProps['onPinPress']): {
  openGroup(group: PinGroup): void;
  chooser: ReactElement | null;
} {
  // Kept as they were when the sheet opened, so that no row moves under the finger.
  const [choices, setChoices] = useState<MapPin[] | null>(null);

  const count = choices?.length ?? 0;

  function pick(id: string): void {
    setChoices(null);
    onPinPress?.(id);
  }

  return {
    openGroup({ choices: [first, ...others] }) {
      if (first && others.length > 0) setChoices([first, ...others]);
      else if (first) pick(first.id);
    },
    chooser: choices && (
      <Sheet title={t`${count} at this place`} onClose={() => setChoices(null)}>
        {choices.map(({ id, kind, title, caption, choice }) => (
          <Option
            key={id}
            title={choice?.title ?? title}
            detail={choice?.detail ?? caption}
            icon={kind === 'technician' ? 'engineering' : 'chevron-right'}
            onPress={() => pick(id)}
          />
        ))}
      </Sheet>
    ),
  };
}
