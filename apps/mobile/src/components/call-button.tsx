import type { ReactElement } from 'react';
import { callPhone } from '@/platform/links';
import { Button } from './button';

export function CallButton({ phone }: { phone: string | null | undefined }): ReactElement | null {
  if (!phone) return null;
  return (
    <Button
      isSmall
      look="tinted"
      icon="call"
      label={`Call ${phone}`}
      onPress={() => callPhone(phone)}
    />
  );
}
