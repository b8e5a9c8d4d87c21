import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { callPhone } from '@/platform/links';
import { Button, type ButtonProps } from './button';

export function CallButton({
  phone,
  label,
  style,
}: {
  phone: string | null | undefined;
  label?: string;
  style?: ButtonProps['style'];
}): ReactElement | null {
  if (!phone) return null;
  return (
    <Button
      isSmall
      look="tinted"
      icon="call"
      style={style}
      label={label ?? t`Call ${phone}`}
      onPress={() => callPhone(phone)}
    />
  );
}
