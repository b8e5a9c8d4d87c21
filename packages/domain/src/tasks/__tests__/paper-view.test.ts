import { expect, test } from 'vitest';
import { paperView } from '../paper-view';

test('the paper has none of the shop’s own words, and no visit to a former customer', () => {
  const task = {
    title: 'Skipped stitches',
    description: 'Cash only',
    pauseReason: 'Rude owner',
    machine: { brand: 'Juki', model: null, serial: null, notes: 'Stolen goods' },
    customer: { name: 'Corner Alterations', notes: 'Slow payer' },
    technician: { name: 'Technician A', phone: '5550199' },
  };
  const visits = [
    { technicianName: 'Technician B', isForFormerCustomer: true },
    { technicianName: 'Technician A', isForFormerCustomer: false, checkReasons: ['too_long'] },
  ];
  const paper = paperView(task, visits);
  expect(paper).toMatchObject({ machine: 'Juki', visits: [{ technicianName: 'Technician A' }] });
  expect(JSON.stringify(paper)).not.toMatch(/Cash|Rude|Stolen|payer|5550199|too_long|Technician B/);
});
