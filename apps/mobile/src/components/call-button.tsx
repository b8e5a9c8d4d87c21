import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { callPhone } from '@/platform/links';
import { Button } from './button';

export function CallButton({
  phone,
  label,
}: {
  phone: string | null | undefined;
  label?: string;
}): ReactElement | null {
  if (!phone) return null;
  return (
    <Button
      isSmall
      look="tinted"
      icon="call"
      label={label ?? t`Call ${phone}`}
      onPress={() => callPhone(phone)}
    />
  );
}
