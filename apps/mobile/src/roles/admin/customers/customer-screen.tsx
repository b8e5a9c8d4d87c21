import { type CustomerDetail, positionOf } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { CallButton } from '@/components/call-button';
import { DetailLine } from '@/components/detail-line';
import { Card, Row } from '@/components/layout';
import { OutOfDateBanner } from '@/components/load-state';
import { Loaded } from '@/components/loaded';
import { Page } from '@/components/page';
import { ConfirmButton } from '@/components/sheets/confirm-button';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/platform/toast';
import { colors, fonts } from '@/theme';
import { useCustomer } from '../queries/customers';
import { useWrite } from '../queries/use-write';
import { CustomerTasks } from './customer-tasks';
import { Machines } from './machines';

function Summary({
  customer,
  onAddTask,
  onEdit,
}: {
  customer: CustomerDetail;
  onAddTask: () => void;
  onEdit: () => void;
}): ReactElement {
  const pinWarning = positionOf(customer)
    ? customer.isPinApproximate && 'The pin is approximate.'
    : 'No pin yet. Their first task asks for one.';
  return (
    <Card>
      <Text selectable role="heading" aria-level={2} style={fonts.heading}>
        {customer.name}
      </Text>
      <DetailLine icon="place">{customer.addressText}</DetailLine>
      {pinWarning && (
        <DetailLine icon="not-listed-location" color={colors.warning}>
          {pinWarning}
        </DetailLine>
      )}
      {customer.notes && <DetailLine icon="sticky-note-2">{customer.notes}</DetailLine>}
      <Row>
        <Button isSmall icon="add-task" label="Add a task" onPress={onAddTask} />
        <Button isSmall look="tinted" icon="edit" label="Edit" onPress={onEdit} />
        <CallButton phone={customer.phone} />
      </Row>
    </Card>
  );
}

export function CustomerScreen({ route, navigation }: ScreenProps<'Customer'>): ReactElement {
  const { id } = route.params;
  const query = useCustomer(id);
  const write = useWrite();
  const openTask = (taskId: string): void => navigation.push('Task', { id: taskId });
  const addTask = (machineId?: string): void =>
    navigation.push('NewTask', { customerId: id, ...(machineId && { machineId }) });

  async function remove(): Promise<void> {
    await write('deleteCustomer', { id });
    showToast('Customer deleted');
    navigation.goBack();
  }

  return (
    <Loaded query={query}>
      {(customer) => (
        <Page key={id} banners={<OutOfDateBanner query={query} />}>
          <Summary
            customer={customer}
            onAddTask={() => addTask()}
            onEdit={() => navigation.push('EditCustomer', { id })}
          />
          <CustomerTasks
            title="Open jobs"
            filter={{ customerId: id, due: 'open' }}
            onOpen={openTask}
          />
          <Machines customer={customer} onAddTask={addTask} onOpenTask={openTask} />
          <CustomerTasks
            title="History"
            filter={{ customerId: id, status: 'completed,cancelled' }}
            onOpen={openTask}
          />
          <Row>
            <ConfirmButton
              label="Delete"
              icon="delete-outline"
              question={{
                title: 'Delete this customer?',
                consequence: `${customer.name} leaves the lists. Closed tasks keep the name and address.`,
                confirmLabel: 'Delete customer',
                onConfirm: remove,
              }}
            />
          </Row>
        </Page>
      )}
    </Loaded>
  );
}
