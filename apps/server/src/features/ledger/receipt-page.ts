import { BILL_FIELD_NAMES, formatBillTitle } from '@homeward/contracts/bills';
import type { Language } from '@homeward/contracts/common';
import { formatAddress } from '@homeward/contracts/compounds';
import { formatReceiptNumber, PAYMENT_METHOD_NAMES } from '@homeward/contracts/ledger';
import { formatMoney } from '@homeward/contracts/money';
import { html } from 'hono/html';
import type { ServerContext } from '../../context';
import type { Api } from '../../http/http-server';
import {
  formatPageTime,
  getPageLanguage,
  type Html,
  pageQuerystringSchema,
  renderDetails,
  renderNotice,
  sendPage,
} from '../../http/page';
import { pageTokenParamsSchema, verifyPageToken } from '../bills/page-links';
import { findReceipt, type ReceiptRow } from '../bills/receipt-repository';
import { type CompoundProfile, getCompoundProfile } from '../compounds/repository';
import { RECEIPT_MESSAGES } from './messages';

function renderReceipt(receipt: ReceiptRow, compound: CompoundProfile, language: Language): Html {
  const messages = RECEIPT_MESSAGES[language];
  const names = BILL_FIELD_NAMES;
  const time = formatPageTime(receipt.createdAt, compound.timeZone, language);

  return html`<article class="card">
      <header class="hero wrapping">
        <div>
          <p>${compound.name} · ${messages.title}</p>
          <h1 class="amount">${formatMoney(receipt.amountMinor)}</h1>
        </div>
        <span class="badge">${receipt.refundedAt ? messages.refunded : messages.received}</span>
      </header>
      ${renderDetails([
        [names.receiptNumber[language], formatReceiptNumber(receipt.receiptNumber)],
        [names.item[language], formatBillTitle(receipt, language)],
        [names.address[language], receipt.address ? formatAddress(receipt.address, language) : '–'],
        [names.method[language], PAYMENT_METHOD_NAMES[receipt.method][language]],
        [names.confirmedAt[language], time],
      ])}
    </article>
    <p class="caption footnote">${messages.disclaimer}</p>`;
}

export function registerReceiptPage(http: Api, context: ServerContext): void {
  http.get(
    '/receipt/:token',
    {
      config: { access: 'public' },
      schema: { hide: true, params: pageTokenParamsSchema, querystring: pageQuerystringSchema },
    },
    async (request, reply) => {
      const language = getPageLanguage(request);
      const { title, notFound } = RECEIPT_MESSAGES[language];
      const receiptId = verifyPageToken(context, 'receipt', request.params.token);
      const receipt = receiptId && (await findReceipt(context.database, receiptId));
      if (!receipt)
        return sendPage(reply.status(404), { language, title, content: renderNotice(notFound) });

      const compound = await getCompoundProfile(context.database, receipt.compoundId);
      return sendPage(reply, {
        language,
        title,
        content: renderReceipt(receipt, compound, language),
      });
    },
  );
}
