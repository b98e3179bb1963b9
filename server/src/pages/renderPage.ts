import { type Markup, markup } from './markup';

export interface WebPage {
  title: string;
  body: Markup;
}

const STYLES = markup`
  :root { color-scheme: light dark; --ground: #F5FAFA; --card: #FFF; --line: #DCE6E6; --ink: #15292B; --muted: #506466; --band: #0E7476; --primary: #0E7476; --danger: #B3302A }
  @media (prefers-color-scheme: dark) {
    :root { --ground: #0C1517; --card: #182527; --line: #2A3B3D; --ink: #EDF5F4; --muted: #A6B9BA; --band: #0F3F42; --primary: #5CCBCB; --danger: #FFA199 }
  }
  * { box-sizing: border-box }
  body { margin: 0; background: var(--ground); color: var(--ink); font: 1rem/1.5 Roboto, system-ui, sans-serif; overflow-wrap: anywhere }
  header, main { padding: 24px max(16px, 50vw - 20rem) }
  header { background: var(--band); color: #FFF }
  main { padding-top: 8px }
  h1, h2 { font-family: 'Roboto Serif', Georgia, serif; font-weight: 500; line-height: 1.25 }
  h1, h3, dl, dd { margin: 0 }
  h2 { margin: 28px 0 8px; font-size: 1.25rem }
  h3 { font-size: 1rem }
  a { padding: 13px 0; color: var(--primary) }
  ul { padding-left: 20px }
  small, dt { color: var(--muted); font-size: .875rem }
  dt { margin-top: 8px }
  dd { white-space: pre-wrap }
  img { max-width: 100%; margin-top: 8px; border-radius: 12px }
  article, form { margin: 12px 0; padding: 16px; background: var(--card); border: 1px solid var(--line); border-radius: 18px; break-inside: avoid }
  input, button { width: 100%; min-height: 50px; padding: 0 14px; border-radius: 12px; font: inherit }
  input { margin: 4px 0 12px; border: 1px solid var(--muted); background: none }
  button { border: 0; background: var(--primary); color: var(--card); font-weight: 500; cursor: pointer }
  button.danger { background: var(--danger) }
  [role=alert] { color: var(--danger); font-weight: 500 }`;

/** A whole document in the app's colors. It has no script, and loads nothing. */
export const renderPage = ({ title, body }: WebPage): string =>
  markup`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · Andante</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header>Andante<h1>${title}</h1></header>
    <main>${body}</main>
  </body>
</html>`.html;
