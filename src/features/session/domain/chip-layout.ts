/** Gives 30 pt between the margins of a 390 pt screen. */
const MAX_FONT_SIZE_PER_WIDTH = 30 / 358;
const MIN_FONT_SIZE = 12;
/** An upper estimate of the mean width of a capital in the display font, relative to its size. */
const CHARACTER_WIDTH_EM = 0.48;

interface ChipMetrics {
  characterWidth: number;
  paddingX: number;
  gap: number;
}

export interface ChipLayout extends ChipMetrics {
  fontSize: number;
  chipHeight: number;
  /** The label indexes of each row. */
  rows: number[][];
  totalHeight: number;
}

/** Breaks chips into rows from estimated widths, so that heights are known before rendering. */
export function wrapChips(
  labels: readonly string[],
  { characterWidth, paddingX, gap }: ChipMetrics,
  availableWidth: number,
): number[][] {
  const rows: number[][] = [];
  let remainingWidth = -Infinity;
  labels.forEach((label, labelIndex) => {
    const chipWidth = label.length * characterWidth + 2 * paddingX;
    if (chipWidth > remainingWidth) {
      rows.push([]);
      remainingWidth = availableWidth;
    }
    rows.at(-1)?.push(labelIndex);
    remainingWidth -= chipWidth + gap;
  });
  return rows;
}

function layOutChips(labels: readonly string[], fontSize: number, width: number): ChipLayout {
  const metrics = {
    characterWidth: fontSize * CHARACTER_WIDTH_EM,
    paddingX: Math.round(fontSize * 0.5),
    gap: Math.round(fontSize * 0.26),
  };
  const chipHeight = Math.round(fontSize * 1.72);
  const rows = wrapChips(labels, metrics, width);
  const totalHeight = rows.length * (chipHeight + metrics.gap) - metrics.gap;
  return { ...metrics, fontSize, chipHeight, rows, totalHeight };
}

/** Returns the layout with the largest font at which the chips fit in `area`. */
export function fitChips(
  labels: readonly string[],
  area: { width: number; height: number },
): ChipLayout {
  let layout = layOutChips(labels, Math.round(area.width * MAX_FONT_SIZE_PER_WIDTH), area.width);
  while (layout.totalHeight > area.height && layout.fontSize > MIN_FONT_SIZE) {
    layout = layOutChips(labels, layout.fontSize - 1, area.width);
  }
  return layout;
}
