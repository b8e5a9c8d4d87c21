import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { createPortal, flushSync } from 'react-dom';
import { IconButton } from '@/components/button';
import { colors } from '@/theme';
import type { PrintReportProps } from './print-report';
import { VisitReport } from './visit-report';

/** In points, tried in turn. Only then are timeline entries left out. */
const TYPE_SIZES = [10.5, 9.5, 8.5, 7.5];
/** What both A4 and Letter leave inside the margins, in CSS pixels. */
const PAGE_HEIGHT = (245 * 96) / 25.4;

const CSS = `
  #print { position: absolute; top: 0; left: 0; width: 178mm; visibility: hidden; }
  @page { margin: 16mm; }
  @media print {
    html, body { height: auto; overflow: visible; background: ${colors.card}; }
    body > :not(#print) { display: none !important; }
    #print { position: static; visibility: visible; }
  }`;

function usePrinting(): boolean {
  const [isPrinting, setPrinting] = useState(false);
  useEffect(() => {
    const media = matchMedia('print');
    const listening = new AbortController();
    // The browser lays out its pages as soon as the event returns.
    const set = (value: boolean): void => flushSync(() => setPrinting(value));
    addEventListener('beforeprint', () => set(true), listening);
    addEventListener('afterprint', () => set(media.matches), listening);
    media.addEventListener('change', ({ matches }) => set(matches), listening);
    return () => listening.abort();
  }, []);
  return isPrinting;
}

function OnePage({ task, events = [] }: PrintReportProps): ReactNode {
  const page = useRef<HTMLDivElement>(null);
  const [attempt, setAttempt] = useState(0);
  const cuts = Math.max(0, attempt - (TYPE_SIZES.length - 1));
  const entryCount = Math.floor(events.length * 0.8 ** cuts);

  useLayoutEffect(() => {
    const isTooTall = (page.current?.offsetHeight ?? 0) > PAGE_HEIGHT;
    if (isTooTall && (cuts === 0 || entryCount > 0)) setAttempt(attempt + 1);
  }, [attempt, cuts, entryCount]);

  return (
    <div id="print" ref={page} style={{ fontSize: `${TYPE_SIZES[attempt - cuts]}pt` }}>
      <style>{CSS}</style>
      <VisitReport task={task} events={events} entryCount={entryCount} />
    </div>
  );
}

/** The Print button. While its screen is in front, any way of printing gives the visit report. */
export function PrintReport(props: PrintReportProps): ReactNode {
  const isPrinting = usePrinting();
  const isFocused = useIsFocused();
  return (
    <>
      <IconButton label="Print" icon="print" onPress={() => window.print()} />
      {isPrinting && isFocused && createPortal(<OnePage {...props} />, document.body)}
    </>
  );
}
