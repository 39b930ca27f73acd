import { colours, tones } from '@maplehound/rules/brand';
import ejs from 'ejs';

const FRAME = `<!doctype html>
<html lang="en-CA">
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title><%= title %></title><link rel="icon" href="data:,">
<style>
  body { margin: 0; background: ${colours.page}; color: ${colours.text}; font: 16px/1.5 system-ui, sans-serif; }
  main { display: grid; gap: 12px; max-width: 600px; margin: 0 auto; padding: 24px 16px; }
  h1, p { margin: 0; }
  form { display: grid; gap: 12px; }
  small { display: block; color: ${colours.quiet}; overflow-wrap: anywhere; }
  input { padding: 12px; border: 1px solid ${colours.inputBorder}; border-radius: 8px; font: inherit; }
  .note { padding: 8px 12px; border-radius: 8px; background: ${tones.warning.background}; color: ${tones.warning.foreground}; }
  .choice { padding: 16px; border: 1px solid ${colours.divider}; border-radius: 12px; background: ${colours.card};
    color: inherit; font: inherit; text-align: left; text-decoration: none; cursor: pointer; }
  .choice:hover { border-color: ${colours.primary}; }
</style>
<main><p class="note">A stand-in for development. Nothing here is real.</p><h1><%= title %></h1>`;

/** A plain page for a stand-in. `body` is an EJS template, and `data` has its values and a `title`. */
export const standInPage = (body, data) => ejs.render(`${FRAME}${body}</main></html>`, data, {});
