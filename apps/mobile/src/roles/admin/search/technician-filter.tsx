import { memo, type ReactElement, useState } from 'react';
import { Chip } from '@/components/chip';
import { counted } from '@/components/format';
import { Option } from '@/components/lists/option';
import { NotLoaded } from '@/components/load-state';
import { Sheet } from '@/components/sheets/sheet';
import { useTeam } from '../queries/team';
import { useNameSearch } from './use-name-search';

interface Props {
  technicianId: string | undefined;
  onChange: (technicianId: string | undefined) => void;
}

export const TechnicianFilter = memo(function TechnicianFilter({
  technicianId,
  onChange,
}: Props): ReactElement {
  const team = useTeam();
  const [isOpen, setIsOpen] = useState(false);
  const technicians = team.data?.filter(({ role }) => role === 'technician');
  const { searchField, matches } = useNameSearch(technicians);

  function pick(id: string | undefined): void {
    onChange(id);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        isNarrow
        icon="filter-list"
        label={technicians?.find(({ id }) => id === technicianId)?.name ?? 'Technician'}
        isSelected={!!technicianId}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Filter by technician" onClose={() => setIsOpen(false)}>
          {searchField}
          <Option title="Everyone" isSelected={!technicianId} onPress={() => pick(undefined)} />
          {!technicians && <NotLoaded query={team} />}
          {matches.map(({ id, name, openTaskCount }) => (
            <Option
              key={id}
              title={name}
              detail={counted(openTaskCount, 'open task')}
              isSelected={id === technicianId}
              onPress={() => pick(id)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
});
