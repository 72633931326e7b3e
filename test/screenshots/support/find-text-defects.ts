import type { Page } from '@playwright/test';

import { buildCatalog } from '../../../packages/locales/src/catalog.ts';

const MESSAGE_SECTIONS = Object.keys(buildCatalog('en')).join('|');
const MESSAGE_KEY_PATTERN = new RegExp(
  `(^|\\s)(${MESSAGE_SECTIONS})\\.(?!(pdf|csv|xlsx?)\\b)[a-zA-Z][\\w.]*($|\\s)`,
);
const UNFORMATTED_VALUE_PATTERN = /\{\{|\bundefined\b|\bNaN\b|\[object Object\]|Invalid Date/;

type LayoutDefect = 'overflows the viewport' | 'is clipped' | 'is truncated' | 'splits an amount';

/** Runs in the page, so it can refer to nothing outside its own body. */
function inspectVisibleTexts(): { text: string; layoutDefect: LayoutDefect | null }[] {
  const TOLERANCE_PX = 2;

  function getLineBoxes(node: Text, pattern: RegExp): DOMRect[][] {
    return [...node.data.matchAll(pattern)].map((match) => {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      return [...range.getClientRects()];
    });
  }

  function exceedsWidth(box: DOMRect, bounds: DOMRect): boolean {
    return box.left < bounds.left - TOLERANCE_PX || box.right > bounds.right + TOLERANCE_PX;
  }

  function exceedsHeight(box: DOMRect, bounds: DOMRect): boolean {
    // The top and bottom of a font's box are blank, and may extend past a tight line height.
    const blankHeight = box.height / 3;
    return box.top + blankHeight < bounds.top || box.bottom - blankHeight > bounds.bottom;
  }

  function findLayoutDefect(node: Text): LayoutDefect | null {
    const wordBoxes = getLineBoxes(node, /\S+/g).flat();
    let scrollsVertically = false;

    for (let ancestor = node.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      if (['auto', 'scroll'].includes(style.overflowX)) return null;
      if (style.overflowX === 'visible') continue;

      scrollsVertically ||= ['auto', 'scroll'].includes(style.overflowY);
      const bounds = ancestor.getBoundingClientRect();
      const isTooWide = wordBoxes.some((box) => exceedsWidth(box, bounds));
      const isTooTall = !scrollsVertically && wordBoxes.some((box) => exceedsHeight(box, bounds));
      if (!isTooWide && !isTooTall) continue;

      if (style.textOverflow === 'ellipsis') return 'is truncated';
      return isTooWide && bounds.width >= document.body.clientWidth
        ? 'overflows the viewport'
        : 'is clipped';
    }

    const hasSplitAmount = getLineBoxes(node, /\d[\d,.]*\d/g).some((boxes) =>
      boxes.some((box) => box.top - boxes[0].top > box.height / 2),
    );
    return hasSplitAmount && /\d,\d/.test(node.data) ? 'splits an amount' : null;
  }

  const texts = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const isVisible = node.parentElement?.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    });
    if (isVisible) texts.push({ text: node.data, layoutDefect: findLayoutDefect(node) });
  }
  return texts;
}

/** Returns one description for each visible text that is untranslated, unformatted or cut off. */
export async function findTextDefects(page: Page, truncatedText?: RegExp): Promise<string[]> {
  const defects = [];
  for (const { text, layoutDefect } of await page.evaluate(inspectVisibleTexts)) {
    if (MESSAGE_KEY_PATTERN.test(text)) defects.push(`"${text}" contains a message key`);
    if (UNFORMATTED_VALUE_PATTERN.test(text)) defects.push(`"${text}" has an unformatted value`);

    const isExpected = layoutDefect === 'is truncated' && truncatedText?.test(text);
    if (layoutDefect !== null && !isExpected) defects.push(`"${text}" ${layoutDefect}`);
  }
  return [...new Set(defects)];
}
