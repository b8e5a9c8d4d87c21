import { isOnVisit, navigationTarget, type Task } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Card } from '@/components/layout';
import type { MapPin } from '@/components/map';
import { CustomerLines, InsetMap } from '@/components/map/task-place';
import { Touchable } from '@/components/touchable';
import { openDirections } from '@/platform/links';
import { colors, radii, sizes, space } from '@/theme';
import { useOwnPin } from '../location/use-own-pin';

export function NavigateButton({
  task,
  isIconOnly,
}: {
  task: Task;
  isIconOnly?: boolean;
}): ReactElement {
  const navigate = (): void => void openDirections(navigationTarget(task.customer));
  return isIconOnly ? (
    <Touchable aria-label={t`Navigate`} onPress={navigate} style={styles.square}>
      <Icon name="directions" size={space.xxl} color={colors.primary} />
    </Touchable>
  ) : (
    <Button
      isSmall
      look="tinted"
      icon="directions"
      label={t`Navigate`}
      onPress={navigate}
      style={styles.wide}
    />
  );
}

function useVisitPin(task: Task): MapPin | undefined {
  const ownPin = useOwnPin();
  return isOnVisit(task.status) ? ownPin : undefined;
}

export function VisitCustomer({
  task,
  hasNavigate,
}: {
  task: Task;
  hasNavigate: boolean;
}): ReactElement {
  return (
    <CustomerLines
      task={task}
      technicianPin={useVisitPin(task)}
      action={hasNavigate && <NavigateButton task={task} />}
    />
  );
}

export function VisitMap({ task }: { task: Task }): ReactElement {
  return (
    <Card>
      <InsetMap foldsWithNoKey task={task} technicianPin={useVisitPin(task)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  wide: { flexGrow: 1 },
  square: {
    width: 2 * sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
});
