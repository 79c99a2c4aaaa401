import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/domain/common/palette";

function variables(palette: Palette): string {
  return Object.entries(palette)
    .map(([role, colour]) => `--${role}:${colour}`)
    .join(";");
}

/** The one style sheet of the server's pages. Paper is always light, and gets no fills. */
export const STYLE = `
  :root { color-scheme: light dark; ${variables(LIGHT_PALETTE)} }
  @media screen and (prefers-color-scheme: dark) { :root { ${variables(DARK_PALETTE)} } }
  * { box-sizing: border-box; margin: 0 }
  body {
    padding: 16px; background: var(--page); color: var(--ink); overflow-wrap: anywhere;
    font: 1rem/1.45 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
  }
  body::before, body::after {
    content: ""; position: fixed; z-index: -1; border-radius: 50%; aspect-ratio: 1;
  }
  body::before { top: -220px; left: min(-150px, 50vw - 430px); width: 420px; background: var(--mint); opacity: .55 }
  body::after { top: -90px; right: min(-100px, 50vw - 320px); width: 240px; background: var(--brand); opacity: .3 }
  header, main { max-width: 26rem; margin: 0 auto }
  header {
    display: flex; gap: 10px; align-items: center; justify-content: center; padding: 4px 0 18px;
    font-size: 1.25rem; font-weight: 700;
  }
  header svg { width: 36px; height: 36px }
  h1 { font-size: min(1.375rem, .5rem + 6vw); line-height: 1.25 }
  .card { overflow: hidden; border: 1px solid var(--edge); border-radius: 20px; background: var(--card) }
  .head {
    padding: 16px 20px; color: var(--onFill);
    background: linear-gradient(90deg, var(--brand), var(--brandEnd));
  }
  .head p { margin-top: 2px; font-size: .875rem }
  .body { display: grid; grid-template-columns: 100%; gap: 14px; padding: 20px }
  .center { justify-items: center; text-align: center }
  .note { color: var(--inkSoft); font-size: .9375rem }
  .good { --fill: var(--goodFill) }
  .warn { --fill: var(--warnFill) }
  .danger { --fill: var(--dangerFill) }
  .quiet { --fill: var(--quietFill) }
  .badge, .disc { display: inline-flex; align-items: center; background: var(--fill); color: var(--onFill) }
  .badge { gap: 6px; padding: 5px 12px; border-radius: 8px; font-weight: 600 }
  .disc { margin-top: 12px; padding: 16px; border-radius: 50%; font-size: 1.75rem }
  .icon {
    width: 1.15em; height: 1.15em; flex: none; fill: none; stroke: currentColor; stroke-width: 2.5;
    stroke-linecap: round; stroke-linejoin: round;
  }
  .qr { width: min(100%, 261px); overflow: hidden; border: 1px solid var(--edge); border-radius: 12px }
  .qr svg { display: block; forced-color-adjust: none; color-scheme: only light }
  .code { font: 700 min(1.875rem, 11.5vw)/1.1 ui-monospace, Menlo, Consolas, monospace; letter-spacing: .08em }
  dl { width: 100%; padding: 2px 14px; border: 1px solid var(--edge); border-radius: 12px; background: var(--field) }
  dl div { display: flex; flex-wrap: wrap; gap: 0 12px; justify-content: space-between; padding: 9px 0 }
  dl div + div { border-top: 1px solid var(--edge) }
  dt, dd { font-size: .9375rem; text-align: left }
  dt { color: var(--inkSoft) }
  dd { font-weight: 600 }
  .actions { display: flex; flex-wrap: wrap; gap: 12px; width: 100% }
  .button {
    display: flex; flex: 1 1 7rem; align-items: center; justify-content: center; min-height: 52px;
    padding: 8px 16px; border: 1px solid transparent; border-radius: 12px; cursor: pointer;
    background: var(--fill, var(--action)); color: var(--onFill);
    font: inherit; font-weight: 700; text-decoration: none;
  }
  .button.refuse { border-color: currentColor; background: none; color: var(--dangerInk) }
  .button:active { opacity: .8 }
  :focus-visible { outline: 3px solid var(--actionInk); outline-offset: 2px }
  @media print {
    :root { color-scheme: light }
    body::before, body::after, .actions { display: none }
    .card, .head, .badge, .disc, dl { background: none; color: var(--ink) }
    .card { border-color: var(--ink); break-inside: avoid }
    .head { border-bottom: 1px solid; text-align: center }
    .badge { border: 1px solid }
  }
`
  .replace(/\s+/g, " ")
  .trim();
