import { distanceM } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { sizes } from '@/theme';
import type { Point, Size } from './camera';
import type { PinGroup } from './groups';
import type { MapPin } from './types';

type LabelEntry = Pick<MapPin, 'id' | 'testID' | 'title' | 'caption'>;

export interface Box extends Point, Size {}

/** Its corner is counted from the middle of its pin. */
export interface Label extends Box {
  entries: LabelEntry[];
}

export const LABEL_TEXT = { fontSize: 12, lineHeight: 15, paddingX: 6, paddingY: 3 } as const;

const MOST_TECHNICIANS = 3;
const SAME_PLACE_M = 150;
const WIDEST_PX = 176;
/** Beyond this many pins, a map is read by its colours and counts, and only technicians are named. */
const MOST_CUSTOMER_LABELS = 24;
/** Beyond this many, technicians keep only the time on their pin. */
const MOST_LABELS = 40;
const REACH_PX = sizes.touch / 2;

function customersEntry([first, ...others]: MapPin[]): LabelEntry[] {
  if (!first) return [];
  const { id, title } = first;
  const otherTitles = new Set(others.map((pin) => pin.title).filter((other) => other !== title));
  const count = otherTitles.size;
  const caption = count > 0 ? t`and ${count} more` : first.caption;
  return [{ id, title, caption }];
}

/** What a group's label can say, from the most to the least. */
function wordingsOf({ pins, position }: PinGroup): LabelEntry[][] {
  const [{ id, kind, title, shortCaption }] = pins;
  const customers = pins.filter((pin) => pin.kind === 'customer');
  if (kind === 'customer')
    return [customersEntry(customers), [{ id, title, caption: shortCaption }]];

  const technicians = pins.filter((pin) => pin.kind === 'technician').slice(0, MOST_TECHNICIANS);
  // Naming a customer whom they only pass would read as if they were there.
  const visited = customers.filter((pin) => distanceM(pin.position, position) <= SAME_PLACE_M);
  return [
    [...technicians, ...customersEntry(visited)],
    technicians,
    technicians.slice(0, 1),
    [{ id, title, caption: shortCaption }],
  ];
}

/** In ems, on the generous side. The label is given this width, so a wrong guess only cuts the text. */
function textWidth(text: string): number {
  let ems = 0;
  for (const letter of text) {
    if (/[ .,:'·ijlrtfI]/.test(letter)) ems += 0.36;
    else if (/[mwMW]/.test(letter) || letter >= '\u2E80') ems += 1;
    else if (/[\u0900-\u09FF]/.test(letter))
      ems += 0.85; // Hindi and Bengali
    else ems += letter === letter.toLowerCase() ? 0.6 : 0.74;
  }
  return ems * LABEL_TEXT.fontSize;
}

function sizeOf(entries: LabelEntry[], fontScale: number): Size {
  const lines = entries.flatMap(({ title, caption }) => (caption ? [title, caption] : [title]));
  const widest = Math.min(WIDEST_PX, Math.max(...lines.map(textWidth)) + 2);
  return {
    width: Math.ceil(widest * fontScale) + 2 * LABEL_TEXT.paddingX,
    height: Math.ceil(lines.length * LABEL_TEXT.lineHeight * fontScale) + 2 * LABEL_TEXT.paddingY,
  };
}

/** Above and below first, then to the sides, then shifted along them. */
function cornersAround({ width, height }: Size, mayShift: boolean): Point[] {
  const [above, below] = [-REACH_PX - height, REACH_PX];
  const [left, right] = [-REACH_PX - width, REACH_PX];
  const inRows = (xs: number[]): Point[] =>
    xs.flatMap((x) => [above, below].map((y) => ({ x, y })));
  const atSides = (ys: number[]): Point[] =>
    ys.flatMap((y) => [right, left].map((x) => ({ x, y })));
  const centred = [...inRows([-width / 2]), ...atSides([-height / 2])];
  if (!mayShift) return centred;
  return [
    ...centred,
    ...inRows([-REACH_PX, REACH_PX - width]),
    ...atSides([-height, 0]),
    ...inRows([REACH_PX / 2, -REACH_PX / 2 - width]),
  ];
}

export function overlaps(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export const pinBox = ({ x, y }: Point): Box => ({
  x: x - REACH_PX,
  y: y - REACH_PX,
  width: sizes.touch,
  height: sizes.touch,
});

export function isInView({ x, y }: Point, { width, height }: Size): boolean {
  return x >= 0 && y >= 0 && x <= width && y <= height;
}

/** Small boxes along the first stretch of a line, where its pin's label would lie. */
export function boxesAlong(from: Point, to: Point): Box[] {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return [30, 45, 60, 80]
    .filter((px) => px < length)
    .map((px) => ({
      x: from.x + ((to.x - from.x) * px) / length,
      y: from.y + ((to.y - from.y) * px) / length,
      width: 1,
      height: 1,
    }));
}

interface Room {
  view: Size;
  reserved: readonly Box[];
  /** Covered only when there is no other place. */
  avoided?: readonly Box[];
  fontScale?: number;
}

/**
 * Gives each group in view, in order, a label that covers no pin, no other label and nothing that
 * is reserved. Where there is no room, a technician's name may cover a customer's pin.
 */
export function placeLabels(
  placed: readonly { group: PinGroup; point: Point }[],
  { view, reserved, avoided = [], fontScale = 1 }: Room,
): Map<PinGroup, Label> {
  // Whole pixels, so that rounding never makes a label overlap its own pin.
  const rounded = placed.map(({ group, point }) => ({
    group,
    point: { x: Math.round(point.x), y: Math.round(point.y) },
  }));
  const inView = rounded.filter(({ point }) => isInView(point, view));
  const isTechnician = ({ group }: { group: PinGroup }): boolean =>
    group.pins[0].kind === 'technician';
  const taken = [...reserved, ...rounded.filter(isTechnician).map(({ point }) => pinBox(point))];
  const customers = rounded.filter((each) => !isTechnician(each)).map(({ point }) => pinBox(point));
  const technicians = inView.filter(isTechnician);
  const labels = new Map<PinGroup, Label>();

  if (technicians.length > MOST_LABELS) return labels;

  function findRoom(
    entries: LabelEntry[],
    point: Point,
    mayShift: boolean,
    alsoTaken: Box[],
  ): Label | undefined {
    const size = sizeOf(entries, fontScale);
    const corners = { width: view.width - size.width, height: view.height - size.height };
    const free = cornersAround(size, mayShift)
      .map(({ x, y }) => ({ ...size, x: point.x + x, y: point.y + y }))
      .filter(
        (box) =>
          isInView(box, corners) && ![...taken, ...alsoTaken].some((other) => overlaps(box, other)),
      );
    const box = free.find((each) => !avoided.some((other) => overlaps(each, other))) ?? free[0];
    if (!box) return undefined;
    taken.push(box);
    return { ...size, x: box.x - point.x, y: box.y - point.y, entries };
  }

  function label({ group, point }: (typeof inView)[number]): void {
    // A shifted label can be taken for a neighbour's, which only a technician's is worth.
    const isPerson = isTechnician({ group });
    const wordings = wordingsOf(group);
    const attempts = wordings.map((entries) => ({ entries, alsoTaken: customers }));
    if (isPerson)
      attempts.push(...wordings.slice(-1).map((entries) => ({ entries, alsoTaken: [] })));
    for (const { entries, alsoTaken } of attempts) {
      const found = findRoom(entries, point, isPerson, alsoTaken);
      if (found) return void labels.set(group, found);
    }
  }

  technicians.forEach(label);
  if (labels.size === technicians.length && inView.length <= MOST_CUSTOMER_LABELS)
    inView.filter((each) => !isTechnician(each)).forEach(label);
  return labels;
}
