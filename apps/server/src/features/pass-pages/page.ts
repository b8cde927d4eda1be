import type { Language } from '@homeward/contracts/common';
import { formatAddress } from '@homeward/contracts/compounds';
import { formatDoorPassword } from '@homeward/contracts/passwords';
import { html } from 'hono/html';
import { formatPageTime, type Html, type Page, renderDetails, renderQrCode } from '../../http/page';
import { PASS_PAGE_MESSAGES } from './messages';
import type { ActivePass, DisplayedPass } from './service';

const TICKET_ICON_PATH =
  'M2 7a2 2 0 0 1 2-2h16a2 2 0 0 1 2 2v3a2 2 0 0 0 0 4v3a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2v-3a2 2 0 0 0 0-4zm6 4v2h8v-2z';

function renderLanguageLink(language: Language): Html {
  return html`<a href="?language=${language === 'zh' ? 'en' : 'zh'}"
    >${PASS_PAGE_MESSAGES[language].otherLanguage}</a
  >`;
}

function listDetails(
  { compound, visit, startsAt, endsAt, doorNames }: ActivePass,
  language: Language,
): [string, string][] {
  const messages = PASS_PAGE_MESSAGES[language];
  const visitDetails: [string, string][] = visit
    ? [
        [messages.address, formatAddress(visit.address, language)],
        [messages.remainingUseCount, String(visit.remainingUseCount)],
      ]
    : [];

  return [
    ...visitDetails,
    [messages.startsAt, formatPageTime(startsAt, compound.timeZone, language)],
    [messages.endsAt, formatPageTime(endsAt, compound.timeZone, language)],
    [messages.doors, doorNames.join(messages.listSeparator)],
    [messages.streetAddress, compound.streetAddress],
  ];
}

function renderActivePass(pass: ActivePass, language: Language): Html {
  const messages = PASS_PAGE_MESSAGES[language];
  const password =
    pass.visit &&
    html`<p class="caption">${messages.passwordHint}</p>
      <p class="figure">${formatDoorPassword(pass.visit.password)}</p>`;

  return html`<article class="card">
      <header class="hero">
        <div>
          <p>${pass.compound.name} · ${messages.title}</p>
          <h1>${pass.holderName}</h1>
        </div>
        <span class="badge">${pass.hasStarted ? messages.active : messages.notStarted}</span>
      </header>
      <div class="centered">
        <p class="caption">${messages.scanHint}</p>
        ${renderQrCode(pass.qrToken, messages.qrCode)} ${password}
      </div>
      ${renderDetails(listDetails(pass, language))}
    </article>
    <nav>
      <a href="tel:${pass.compound.propertyPhoneNumber.replace(/[^\d+]/g, '')}"
        >${messages.callProperty}</a
      >
      ${renderLanguageLink(language)}
    </nav>`;
}

function renderStatus(status: Exclude<DisplayedPass, ActivePass>, language: Language): Html {
  const { title, message } = PASS_PAGE_MESSAGES[language][status];
  return html`<article class="card centered spacious">
      <svg class="status-icon" viewBox="0 0 24 24" aria-hidden="true">
        <path d="${TICKET_ICON_PATH}" />
      </svg>
      <h1>${title}</h1>
      <p class="caption">${message}</p>
    </article>
    <nav>${renderLanguageLink(language)}</nav>`;
}

export function renderPassPage(pass: DisplayedPass, language: Language): Page {
  const content =
    typeof pass === 'string' ? renderStatus(pass, language) : renderActivePass(pass, language);
  return { language, title: PASS_PAGE_MESSAGES[language].title, content };
}
