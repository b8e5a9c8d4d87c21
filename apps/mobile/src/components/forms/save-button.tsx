import { messageOf } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Button } from '../button';
import { type Clash, ClashPanel } from './clash-panel';
import { FieldError, useUnmarkedError } from './field';

interface Props {
  form: {
    problem: string | undefined;
    fieldErrors: string[];
    isSaving: boolean;
    clashes?: Clash[];
  };
  onPress: () => void;
  label?: string;
  isOnDark?: boolean;
}

/** Save, with whatever stands in its way: the field at fault may be scrolled out of sight. */
export function SaveButton({ form, onPress, label = t`Save`, isOnDark }: Props): ReactElement {
  const { problem, fieldErrors, clashes: [clash, ...more] = [] } = form;
  const unmarked = useUnmarkedError(fieldErrors);
  const marked = fieldErrors.length > 0 ? messageOf({ code: 'invalid_request' }) : undefined;
  const [heldBy, setHeldBy] = useState<string>();
  // eslint-disable-next-line lingui/no-unlocalized-strings -- Only an admin's forms clash.
  const unanswered = clash && clash.label === heldBy ? 'Choose what to keep, then save' : undefined;

  function press(): void {
    setHeldBy(clash?.label);
    onPress();
  }

  return (
    <>
      {clash && <ClashPanel key={clash.label} clash={clash} more={more.length} />}
      <FieldError error={unanswered ?? problem ?? unmarked ?? marked} isOnDark={isOnDark} />
      <Button label={label} isBusy={form.isSaving} onPress={press} />
    </>
  );
}
