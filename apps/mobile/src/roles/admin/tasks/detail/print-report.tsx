import type { Task, TaskEvent } from '@dispatch/domain';
import type { ReactNode } from 'react';

export interface PrintReportProps {
  task: Task;
  events: TaskEvent[] | undefined;
}

/** Only a browser prints. */
export const PrintReport: (props: PrintReportProps) => ReactNode = () => null;
