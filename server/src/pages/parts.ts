import { html, type Html } from "@/server/src/platform/html";

export type PageTone = "good" | "warn" | "danger" | "quiet";
export type Fact = [label: string, value: string];

const ICONS: Record<PageTone, string> = {
  good: "M5 13l4 4L19 7",
  warn: "M12 7v5l3 2M12 2.5a9.5 9.5 0 1 0 .01 0",
  danger: "M6 6l12 12M18 6L6 18",
  quiet: "M8 12h8M12 2.5a9.5 9.5 0 1 0 .01 0",
};

export function toneIcon(tone: PageTone): Html {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICONS[tone]}" />
  </svg>`;
}

export function statusBadge(tone: PageTone, label: string): Html {
  return html`<p class="badge ${tone}">${toneIcon(tone)}${label}</p>`;
}

export function linkButton(label: string, href: string): Html {
  return html`<p class="actions"><a class="button" href="${href}">${label}</a></p>`;
}

export function factList(facts: Fact[]): Html {
  const rows = facts.map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl>${rows}</dl>`;
}

/** A card whose gradient head holds the page's heading. */
export function bannerCard(title: string, line: string, content: Html): Html {
  return html`<article class="card">
    <div class="head">
      <h1>${title}</h1>
      <p>${line}</p>
    </div>
    <div class="body center">${content}</div>
  </article>`;
}
