import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { StatusBadge } from '@/components/badge';
import { Button } from '@/components/button';
import { joinParts } from '@/components/format';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { ListCard } from '@/components/lists/list-card';
import { colors, fonts, statusTones } from '@/theme';
import { receiptWarning, type TaskContent } from './task-content';
import { Age, Details, Fault, When } from './task-marks';

interface Props extends Pick<
  ComponentProps<typeof ListCard>,
  'onPress' | 'onLongPress' | 'isSelected' | 'isExpanded'
> {
  content: TaskContent;
  /** On the customer's own screen, which need not name them again. */
  isAtCustomer?: boolean;
  onAssign?: () => void;
}

/** A task or a stop, wherever there is no room for a table. */
export function AdminTaskCard({ content, isAtCustomer, onAssign, ...card }: Props): ReactElement {
  const { task } = content;
  const ending = task.status === 'cancelled' ? task.cancelReason : task.resolutionNote;
  return (
    <ListCard
      {...card}
      testID={content.testID}
      title={
        isAtCustomer ? joinParts(content.isUrgent && 'Urgent', content.title) : task.customer.name
      }
      stripe={statusTones[task.status].solid}
      badge={
        card.isExpanded !== undefined && (
          <Icon name={card.isExpanded ? 'expand-less' : 'expand-more'} color={colors.primary} />
        )
      }
      top={
        <Row style={styles.top}>
          <Text style={fonts.label}>
            <When task={task} />
          </Text>
          <StatusBadge status={task.status} />
        </Row>
      }
      action={
        onAssign && (
          <Button isSmall look="tinted" icon="person-add" label="Assign" onPress={onAssign} />
        )
      }
    >
      {!isAtCustomer && (
        <>
          <Text numberOfLines={1} style={fonts.detail}>
            {task.customer.addressText}
          </Text>
          <Text numberOfLines={2} style={fonts.body}>
            <Fault content={content} />
          </Text>
        </>
      )}
      {isAtCustomer && ending && (
        <Text numberOfLines={2} style={fonts.body}>
          {ending}
        </Text>
      )}
      <Text numberOfLines={2} style={fonts.detail}>
        <Details content={content} />
      </Text>
      <Text numberOfLines={2} style={fonts.detail}>
        {`${joinParts(task.technician?.name, receiptWarning(task), 'Created')} `}
        <Age task={task} />
      </Text>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between' },
});
