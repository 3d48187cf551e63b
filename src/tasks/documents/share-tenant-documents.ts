import { formatReceiptFileName, formatStatementFileName } from '../../documents/file-names';
import type { DocumentContent } from '../../documents/layout/content';
import { renderDocument } from '../../documents/layout/render-document';
import { createReceiptContent } from '../../documents/tenant/receipt-content';
import { createReminderText } from '../../documents/tenant/reminder-text';
import { createStatementContent } from '../../documents/tenant/statement-content';
import type { DateRange } from '../../ledger/dates/dates';
import { UserError } from '../../ledger/user-error';
import type { Services } from '../../ports/services';
import { getCharge } from '../../store/queries/charges';
import { getReceipt } from '../../store/queries/payments';
import { getLease } from '../../store/queries/tenancies';
import { createQueryContext, runQuery } from '../../store/run-query';
import { createTemporaryFile } from '../storage/temporary-files';
import type { TaskContext } from '../task-context';

export async function shareStatement(
  { services, store }: TaskContext,
  tenancyId: string,
  range: DateRange,
): Promise<void> {
  const context = createQueryContext(store);
  const lease = getLease(context, tenancyId);
  const content = createStatementContent(lease, range, context.today);
  await sharePdf(services, formatStatementFileName(lease.tenancy, range), content);
}

export async function shareReceipt(
  { services, store }: TaskContext,
  receiptId: string,
): Promise<void> {
  const context = createQueryContext(store);
  const receipt = getReceipt(context, receiptId);
  if (receipt.bounced) throw new UserError('A bounced payment has no receipt.');

  const lease = getLease(context, getCharge(context, receipt.parts[0].chargeId).tenancyId);
  const content = createReceiptContent(lease, receipt, context.today, services.region);
  await sharePdf(services, formatReceiptFileName(lease.tenancy, receipt.paidOn), content);
}

export async function shareReminder(
  { services, store }: TaskContext,
  tenancyId: string,
): Promise<void> {
  const lease = runQuery(store, getLease, tenancyId);
  await services.shareSheet.shareText(createReminderText(lease, services.region));
}

async function sharePdf(
  services: Services,
  fileName: string,
  content: DocumentContent,
): Promise<void> {
  const path = await createTemporaryFile(services.files, fileName, async (outputPath) => {
    const { html, page } = await renderDocument(content, services.region);
    await services.printer.printToFile({ html, page, outputPath });
  });
  await services.shareSheet.shareFile(path);
}
