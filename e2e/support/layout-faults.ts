import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'a, button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=tab]';

/** Describes each visible control that is narrower or shorter than `MIN_TARGET_SIZE`. */
export async function listSmallTargets(page: Page) {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls.map((control) => {
        // A switch's label toggles it too, so its target is the row that holds both.
        const target = control.role === 'switch' ? control.parentElement.parentElement : control;
        const name = control.ariaLabel ?? control.textContent;
        return { name, width: target.offsetWidth, height: target.offsetHeight };
      }),
    );
  return targets.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE);
}

/** Lists the visible text that overflows an ancestor sideways, or that wraps inside an amount. */
export function listCutText(page: Page) {
  return page.evaluate(() => {
    const TOLERANCE_PIXELS = 1;

    function getLineRects(node: Text, { index, 0: text }: RegExpExecArray) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      return [...range.getClientRects()];
    }

    function overflowsAncestor(rect: DOMRect, element: Element | null): boolean {
      // A translated element, such as a swiped row, is meant to leave its container.
      if (!element || new DOMMatrix(getComputedStyle(element).transform).m41 !== 0) return false;
      const { left, right, width } = element.getBoundingClientRect();
      const overflow = Math.max(left - rect.left, rect.right - right);
      return (
        (width > 0 && overflow > TOLERANCE_PIXELS) || overflowsAncestor(rect, element.parentElement)
      );
    }

    function isCut(node: Text) {
      const wordRects = [...node.data.matchAll(/\S+/g)].flatMap((word) => getLineRects(node, word));
      const amounts = [...node.data.matchAll(/\p{Sc}[\d,.]*\d/gu)];
      return (
        wordRects.some((rect) => overflowsAncestor(rect, node.parentElement)) ||
        amounts.some((amount) => getLineRects(node, amount).length > 1)
      );
    }

    return [...document.body.querySelectorAll('*')]
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node instanceof Text && isCut(node))
      .map((node) => node.textContent);
  });
}
