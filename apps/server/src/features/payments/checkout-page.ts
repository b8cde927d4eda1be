import { formatBillTitle } from '@homeward/contracts/bills';
import type { Language } from '@homeward/contracts/common';
import { formatMoney } from '@homeward/contracts/money';
import { type BankAccount, TRANSFER_FIELD_NAMES } from '@homeward/contracts/payments';
import { html } from 'hono/html';
import { type Html, type Page, renderDetails, renderNotice, renderQrCode } from '../../http/page';
import { CHECKOUT_MESSAGES } from './messages';
import type { Checkout } from './repository';

function renderTransfer(paymentRef: string, account: BankAccount, language: Language): Html {
  const messages = CHECKOUT_MESSAGES[language];
  return html`<section class="card">
      <div class="centered">
        <h2>${messages.transferTitle}</h2>
        <p class="caption">${messages.memoHint}</p>
        <p class="reference">${paymentRef}</p>
      </div>
      ${renderDetails([
        [TRANSFER_FIELD_NAMES.accountName[language], account.accountName],
        [
          TRANSFER_FIELD_NAMES.accountNumber[language],
          account.accountNumber.replace(/\d{4}\B/g, '$& '),
        ],
        [TRANSFER_FIELD_NAMES.bankName[language], account.bankName],
      ])}
    </section>
    <p class="caption footnote">${messages.transferHint}</p>`;
}

function renderInstructions(checkout: Checkout, language: Language): Html {
  const { paymentRef, amountMinor, acceptsTransfer, bankAccount } = checkout;
  const messages = CHECKOUT_MESSAGES[language];

  return html`<header class="card hero wrapping">
      <div>
        <p>${checkout.compoundName}</p>
        <h1 class="amount">${formatMoney(amountMinor)}</h1>
        <p>${formatBillTitle(checkout, language)}</p>
      </div>
      <span class="badge">${messages.processing}</span>
    </header>
    ${acceptsTransfer && bankAccount && renderTransfer(paymentRef, bankAccount, language)}
    <section class="card centered">
      <h2>${messages.terminalTitle}</h2>
      <p class="caption">${messages.terminalHint}</p>
      ${renderQrCode(`HWPAY:${paymentRef}:${amountMinor}`, messages.qrCode)}
    </section>`;
}

/** A payment that has ended shows only its status. */
export function renderCheckoutPage(checkout: Checkout | undefined, language: Language): Page {
  const { title, paid, ended } = CHECKOUT_MESSAGES[language];
  if (checkout?.status === 'processing')
    return { language, title, content: renderInstructions(checkout, language) };
  return { language, title, content: renderNotice(checkout?.status === 'paid' ? paid : ended) };
}
