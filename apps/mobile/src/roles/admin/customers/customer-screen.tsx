import type { CustomerDetail, PinPrecision } from '@dispatch/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { CallButton } from '@/components/call-button';
import { DetailLine } from '@/components/detail-line';
import { Card, Row } from '@/components/layout';
import { OutOfDateBanner } from '@/components/load-state';
import { Loaded } from '@/components/loaded';
import { Menu } from '@/components/menu';
import { Page } from '@/components/page';
import { PhoneLinks } from '@/components/phone-links';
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
  street: 'The pin is rough, until the next visit settles it.',
  area: 'The pin marks only the area, until the next visit settles it.',
  none: 'No pin yet. Their first task gives them a rough one.',
};

function Summary({
  customer,
  children,
}: {
  customer: CustomerDetail;
  children: ReactNode;
}): ReactElement {
  const pinRemark = PIN_REMARKS[customer.pinPrecision ?? 'none'];
  return (
    <Card>
      <DetailLine icon="place">{customer.addressText}</DetailLine>
      {pinRemark && <DetailLine icon="not-listed-location">{pinRemark}</DetailLine>}
      {customer.notes && (
        <DetailLine icon="sticky-note-2">
          <PhoneLinks text={customer.notes} />
        </DetailLine>
      )}
      <Row>{children}</Row>
    </Card>
  );
}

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

  return (
    <Loaded query={query}>
      {(customer) => (
        <Page key={id} banners={<OutOfDateBanner query={query} />}>
          <Summary customer={customer}>
            <Button isSmall label="Add a task" onPress={() => addTask()} />
            <CallButton phone={customer.phone} />
            <Button isSmall look="tinted" label="Edit" onPress={edit} />
            <Menu
              items={[
                {
                  label: 'Delete',
                  icon: 'delete-outline',
                  isDanger: true,
                  onPress: () => setIsDeleting(true),
                },
              ]}
            />
          </Summary>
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
