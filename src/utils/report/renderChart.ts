import { PALETTES } from '@/constants/theme';
import {
  CLINICAL_GROUPS,
  countClinicalGroups,
  type ClinicalGroup,
  type Report,
} from '@/domain/report';
import { getMaxDailyTotal } from '@/domain/trends/distributions';

import { createCountAxis, layoutStackedBars, listDateTicks } from '../chartLayout';
import type { Locale } from '../locale';
import { createMarkup, type Markup } from './markup';

const PLOT_WIDTH = 660;
const PLOT_HEIGHT = 96;
const colors = PALETTES.light;

/** Black, grey and hatched fills remain distinct when printed without colour. */
const FILLS: Record<ClinicalGroup, string> = {
  types1To2: colors.foreground,
  types3To5: PALETTES.dark['muted-foreground'],
  types6To7: 'url(#hatch)',
};

const HATCH_PATTERN = createMarkup`
  <pattern id="hatch" width="4" height="4" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
    <rect width="1.6" height="4" fill="${colors.foreground}"/>
  </pattern>`;

export function renderChart({ t, formatDate }: Locale, { range, trends }: Report): Markup {
  const { maxCount, ticks } = createCountAxis(getMaxDailyTotal(trends.dailyCounts));
  const gridLines = ticks.map((tick) => {
    const y = PLOT_HEIGHT * (1 - tick / maxCount);
    return createMarkup`<path d="M0 ${y}H${PLOT_WIDTH}" stroke="${colors.border}"/>
      <text x="-6" y="${y + 4}" font-size="11" text-anchor="end">${tick}</text>`;
  });

  const stacks = trends.dailyCounts
    .map(countClinicalGroups)
    .map((counts) => CLINICAL_GROUPS.map((group) => ({ group, count: counts[group] })));
  const bars = layoutStackedBars(stacks, { width: PLOT_WIDTH, height: PLOT_HEIGHT, maxCount }).map(
    ({ group, x, y, width, height }) =>
      createMarkup`<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${FILLS[group]}"/>`,
  );

  const legend = CLINICAL_GROUPS.map(
    (
      group,
    ) => createMarkup`<svg width="12" height="12"><rect width="12" height="12" fill="${FILLS[group]}"/></svg>
      ${t(`report.groups.${group}`)}`,
  );
  const dateLabels = listDateTicks(range).map(
    (date) => createMarkup`<small>${formatDate(date, 'shortDayMonthYear')}</small>`,
  );

  return createMarkup`
    <div class="split"><h2>${t('report.chart')}</h2><div class="legend">${legend}</div></div>
    <svg width="100%" viewBox="-24 -8 ${PLOT_WIDTH + 24} ${PLOT_HEIGHT + 14}">
      <defs>${HATCH_PATTERN}</defs>${gridLines}${bars}
    </svg>
    <div class="split">${dateLabels}</div>`;
}
