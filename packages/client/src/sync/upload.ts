import type { UploadReply } from '@dispatch/domain';
import { batchSizeAfter } from '../state/connection';
import type { Context } from '../state/context';
import { currentReport, matchesReply, sendPings } from '../tracking/ping-upload';

/** Sends one batch of pings with the location report, and notes when the next is due. */
export async function uploadPings(
  context: Context,
  signal: AbortSignal,
): Promise<UploadReply | null> {
  const { clock, connection, local } = context;
  const { batchSize } = connection.getState();
  const sent = { uploadedAt: clock.device.now(), reported: currentReport(context) };
  const batch = await local.nextPings(batchSize);
  if (!batch) return null;
  try {
    const reply = await sendPings(context, batch, signal);
    const isBacklog = batch.pings.length === batchSize && local.saved.getState().pingCount > 0;
    connection.setState({ ...(!isBacklog && sent), batchSize: batchSizeAfter(batchSize) });
    return reply;
  } catch (error) {
    // A report with no pings is not unsent work: the next one replaces it.
    const hadPings = batch.pings.length > 0;
    connection.setState(hadPings ? { batchSize: batchSizeAfter(batchSize, error) } : sent);
    throw error;
  }
}

/** A phone in a pocket has no long poll: the reply is how it learns of a cancellation or an edit. */
export async function followReply(
  context: Context,
  reply: UploadReply,
  refresh: () => Promise<boolean>,
): Promise<void> {
  const { connection, local } = context;
  const { latestNotificationId } = reply;
  const hasNews = latestNotificationId !== connection.getState().latestNotificationId;
  const isCurrent = matchesReply(context, reply) || local.saved.getState().steps.length > 0;
  if (isCurrent && !hasNews) return;
  if (!(await refresh()) || !hasNews) return;
  connection.setState({ latestNotificationId });
  await context.onInboxChanged().catch(() => undefined);
}
