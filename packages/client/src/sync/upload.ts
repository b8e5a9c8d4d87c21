import type { PingReceipt } from '@dispatch/domain';
import { batchSizeAfter } from '../state/connection';
import type { Context } from '../state/context';
import { currentReport, matchesReceipt, sendPings } from '../tracking/ping-upload';

/** Sends one batch of pings with the location report, and notes when the next is due. */
export async function uploadPings(
  context: Context,
  signal: AbortSignal,
): Promise<PingReceipt | null> {
  const { clock, connection, local } = context;
  const { batchSize } = connection.getState();
  const sent = { uploadedAt: clock.device.now(), reported: currentReport(context) };
  const batch = await local.nextPings(batchSize);
  if (!batch) return null;
  try {
    const receipt = await sendPings(context, batch, signal);
    const isBacklog = batch.pings.length === batchSize && local.saved.getState().pingCount > 0;
    connection.setState({ ...(!isBacklog && sent), batchSize: batchSizeAfter(batchSize) });
    return receipt;
  } catch (error) {
    // A report with no pings is not unsent work: the next one replaces it.
    const hadPings = batch.pings.length > 0;
    connection.setState(hadPings ? { batchSize: batchSizeAfter(batchSize, error) } : sent);
    throw error;
  }
}

/** A phone in a pocket has no long poll: the receipt is how it learns of a cancellation or an edit. */
export async function followReceipt(
  context: Context,
  receipt: PingReceipt,
  refresh: () => Promise<boolean>,
): Promise<void> {
  const { connection, local } = context;
  const { latestNotificationId } = receipt;
  const hasNews = latestNotificationId !== connection.getState().latestNotificationId;
  const isCurrent = matchesReceipt(context, receipt) || local.saved.getState().steps.length > 0;
  if (isCurrent && !hasNews) return;
  if (!(await refresh()) || !hasNews) return;
  connection.setState({ latestNotificationId });
  await context.onInboxChanged().catch(() => undefined);
}
