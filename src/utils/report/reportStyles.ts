import { PALETTES } from '@/constants/theme';

import { createMarkup } from './markup';

const colors = PALETTES.light;

export const REPORT_STYLES = createMarkup`
  @page { size: A4; margin: 14mm; }
  * { box-sizing: border-box; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
  body { margin: 0; color: ${colors.foreground}; font: 9.5pt/1.3 -apple-system, Roboto, Arial, sans-serif; }
  h1 { margin: 0; font-size: 20pt; }
  h2 { margin: 12pt 0 3pt; font-size: 11pt; color: ${colors.primary}; break-after: avoid; }
  p { margin: 6pt 0 0; }
  small { font-size: 8.5pt; color: ${colors['muted-foreground']}; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 2.5pt 6pt 2.5pt 0; text-align: left; vertical-align: top; }
  header { padding-bottom: 6pt; border-bottom: 1.5pt solid; }
  .split { display: flex; justify-content: space-between; align-items: baseline; }
  .columns { display: flex; gap: 18pt; }
  .columns > * { flex: 1; }
  .figures tr { border-top: 0.5pt solid ${colors.border}; }
  .figures small { display: block; }
  .value { padding-right: 0; text-align: right; white-space: nowrap; font-weight: 600; }
  .red-flags { margin-top: 10pt; padding: 0 8pt 3pt; border: 1.5pt solid ${colors.destructive}; border-radius: 5pt; }
  .red-flags h2 { margin-top: 6pt; color: ${colors.destructive}; }
  .red-flags small { display: inline; margin-left: 8pt; }
  .bar { height: 8pt; margin-top: 2pt; background: ${colors['muted-foreground']}; }
  .legend svg { margin: 0 3pt -1pt 10pt; }
  .log { break-before: page; }
  .log tbody { border-top: 0.5pt solid ${colors.outline}; }
  .log tr { break-inside: avoid; }
  .log th, .log .short { width: 1%; padding-right: 12pt; white-space: nowrap; }
  .user-text { font-style: italic; white-space: pre-wrap; overflow-wrap: anywhere; }
`;
