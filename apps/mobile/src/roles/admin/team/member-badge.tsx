import type { User } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/badge';
import { tones } from '@/theme';

const STATES = {
  invited: { label: 'Invited', tone: tones.warning },
  active: { label: 'Active', tone: tones.good },
  disabled: { label: 'Disabled', tone: tones.neutral },
};

export function MemberBadge({ state }: Pick<User, 'state'>): ReactElement {
  return <Badge {...STATES[state]} />;
}
