import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createPortal, flushSync } from 'react-dom';
import { colors } from '@/theme';
import type * as Phone from './print-page';

const CSS = `
  #print { display: none; color: ${colors.ink}; font-size: 10.5pt; line-height: 1.4;
    overflow-wrap: anywhere; }
  @page { margin: 16mm; }
  @media print {
    html, body { height: auto; overflow: visible; background: ${colors.card}; }
    body > :not(#print) { display: none !important; }
    #print { display: block; }
  }`;

function usePrinting(): boolean {
  const [isPrinting, setPrinting] = useState(false);
  useEffect(() => {
    const media = matchMedia('print');
    const listening = new AbortController();
    // Chromium reports the screen again while it counts the pages, which would leave it only one.
    let isUnderWay = false;
    function update({ type }: Event): void {
      if (type !== 'change') isUnderWay = type === 'beforeprint';
      // The browser lays out its pages as soon as the event returns.
      flushSync(() => setPrinting(isUnderWay || media.matches));
    }
    addEventListener('beforeprint', update, listening);
    addEventListener('afterprint', update, listening);
    media.addEventListener('change', update, listening);
    return () => listening.abort();
  }, []);
  return isPrinting;
}

export const openPrintDialog: typeof Phone.openPrintDialog = () => window.print();

/** While its screen is in front, any way of printing gives this plain HTML in place of the app. */
export const PrintPage: typeof Phone.PrintPage = ({ children }) => {
  const isPrinting = usePrinting();
  if (!useIsFocused() || !isPrinting) return null;
  return createPortal(
    <div id="print">
      <style>{CSS}</style>
      {children}
    </div>,
    document.body,
  );
};
