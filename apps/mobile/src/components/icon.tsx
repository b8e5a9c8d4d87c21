import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { type ComponentProps, memo, type ReactElement } from 'react';
import { colors } from '@/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = colors.muted,
}: Props): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={color} />;
});
