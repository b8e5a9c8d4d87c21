import type { PinPrecision } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Fact } from '@/components/fact';
import { Card, Row, surfaces } from '@/components/layout';
import { OutOfDateBanner } from '@/components/load-state';
import { Loaded } from '@/components/loaded';
import { Menu } from '@/components/menu';
import { Page } from '@/components/page';
import { ConfirmSheet } from '@/components/sheets/confirm-button';
import type { ScreenProps } from '@/navigation/routes';
import { useTitle } from '@/navigation/use-title';
import { showToast } from '@/platform/toast';
import { TaskSection } from '../cards/task-section';
import { useCustomer } from '../queries/customers';
import { useWrite } from '../queries/use-write';
import { Machines } from './machines';

const PIN_REMARKS: Record<PinPrecision | 'none', string | null> = {
  exact: null,
  street: 'Rough, until the next visit settles it.',
  area: 'Only the area, until the next visit settles it.',
  none: 'None yet. Their first task gives them a rough one.',
};

export function CustomerScreen({ route, navigation }: ScreenProps<'Customer'>): ReactElement {
  const { id } = route.params;
  const query = useCustomer(id);
  const write = useWrite();
  const [isDeleting, setIsDeleting] = useState(false);
  useTitle(query.data?.name);
  const openTask = (taskId: string): void => navigation.push('Task', { id: taskId });
  const addTask = (machineId?: string): void =>
    navigation.push('NewTask', { customerId: id, ...(machineId && { machineId }) });
  const edit = (): void => navigation.push('EditCustomer', { id });

  async function remove(): Promise<void> {
    await write('deleteCustomer', { id });
    showToast('Customer deleted');
    navigation.goBack();
  }

  const askToDelete = (): void => setIsDeleting(true);
  const footer = (
    <Row>
      <Button isSmall label="Add a task" style={surfaces.grow} onPress={() => addTask()} />
      <Button isSmall look="quiet" icon="edit" label="Edit" onPress={edit} />
      <Menu
        items={[{ label: 'Delete', icon: 'delete-outline', isDanger: true, onPress: askToDelete }]}
      />
    </Row>
  );
  return (
    <Loaded query={query}>
      {(customer) => (
        <Page key={id} banners={<OutOfDateBanner query={query} />} footer={footer}>
          <Card>
            <Fact label="Address">{customer.addressText}</Fact>
            <Fact label="Pin">{PIN_REMARKS[customer.pinPrecision ?? 'none']}</Fact>
            <Fact isTyped label="Phone">
              {customer.phone}
            </Fact>
            <Fact isTyped label="Notes">
              {customer.notes}
            </Fact>
          </Card>
          <TaskSection
            title="Open tasks"
            filter={{ customerId: id, due: 'open' }}
            onOpen={openTask}
          />
          <Machines customer={customer} onAddTask={addTask} onOpenTask={openTask} />
          <TaskSection
            title="History"
            filter={{ customerId: id, status: 'completed,cancelled' }}
            onOpen={openTask}
          />
          {isDeleting && (
            <ConfirmSheet
              title="Delete this customer?"
              consequence={`${customer.name} leaves the lists. Closed tasks keep the name and address.`}
              confirmLabel="Delete customer"
              onConfirm={remove}
              onClose={() => setIsDeleting(false)}
            />
          )}
        </Page>
      )}
    </Loaded>
  );
}
