import type { Page } from "@playwright/test";

/**
 * Describes each text of the top layer that is clipped, overlapped or broken inside a word.
 * An ellipsis may shorten only a text that contains one of `userTexts`.
 */
export function listLayoutProblems(page: Page, userTexts: string[]): Promise<string[]> {
  return page.evaluate(inspectLayout, userTexts);
}

/** Runs in the page, so it refers to nothing outside its own body. */
function inspectLayout(userTexts: string[]): string[] {
  const TOLERANCE = 2;
  /** A longer token is an address or a fingerprint, which may break anywhere. */
  const MAX_WORD_LENGTH = 17;
  const MIN_SCROLL_AREA_HEIGHT = 150;
  const AXES = [
    { overflow: "overflowX", start: "left", end: "right" },
    { overflow: "overflowY", start: "top", end: "bottom" },
  ] as const;
  const problems = new Set<string>();
  const addProblem = (kind: string, text: string) => problems.add(`${kind}: ${text.slice(0, 70)}`);

  const elements = Array.from(document.querySelectorAll<HTMLElement>("#root *")).filter(
    (element) =>
      !element.closest("[inert], svg") &&
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
  );
  const hasEllipsis = (style: CSSStyleDeclaration) =>
    style.textOverflow === "ellipsis" || style.webkitLineClamp !== "none";

  function listLineBoxes(node: Text, startIndex = 0, endIndex = node.length) {
    const range = new Range();
    range.setStart(node, startIndex);
    range.setEnd(node, endIndex);
    // A font's ascent and descent reach beyond its glyphs.
    return Array.from(range.getClientRects(), ({ left, right, top, bottom, height }) => ({
      left,
      right,
      top: top + height / 6,
      bottom: bottom - height / 6,
    }));
  }

  /** Returns the part of a word's `box` that no ellipsis hides, and the layer that it moves with. */
  function inspectAncestors(node: Text, box: ReturnType<typeof listLineBoxes>[number]) {
    let layer: Element | undefined;
    let axes = [...AXES];
    for (let parent = node.parentElement; parent; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      const bounds = parent.getBoundingClientRect();
      const isPainted = style.backgroundColor !== "rgba(0, 0, 0, 0)" || style.borderWidth !== "0px";
      // Only floating elements, such as a toast, have a shadow.
      if (style.overflow.includes("auto") || style.boxShadow !== "none") layer ??= parent;
      axes = axes.filter(({ overflow }) => style[overflow] !== "auto");
      for (const { overflow, start, end } of axes) {
        if (hasEllipsis(style)) box[end] = Math.min(box[end], bounds[end]);
        if (box[end] <= box[start]) return [];
        const isOutside =
          box[start] < bounds[start] - TOLERANCE || box[end] > bounds[end] + TOLERANCE;
        if (isOutside && (isPainted || style[overflow] !== "visible"))
          addProblem("outside its container", node.data);
      }
      if (style.boxShadow !== "none") break;
    }
    return [{ ...box, node, layer }];
  }

  function inspectWords(node: Text) {
    return Array.from(node.data.matchAll(/\S+/g)).flatMap(({ 0: token, index: tokenIndex }) => {
      const words =
        token.length > MAX_WORD_LENGTH && /[@\d]/.test(token) ? [] : token.matchAll(/\p{L}+/gu);
      for (const { 0: word, index } of words) {
        const startIndex = tokenIndex + index;
        const boxes = listLineBoxes(node, startIndex, startIndex + word.length);
        if (boxes.some(({ top }) => top >= boxes[0].bottom)) addProblem("broken word", word);
      }
      return listLineBoxes(node, tokenIndex, tokenIndex + token.length).flatMap((box) =>
        inspectAncestors(node, box),
      );
    });
  }

  function inspectPlaceholder(input: HTMLInputElement, style: CSSStyleDeclaration) {
    const context = new OffscreenCanvas(0, 0).getContext("2d");
    context.font = `${style.fontSize} ${style.fontFamily}`;
    const width =
      input.clientWidth - parseFloat(style.paddingLeft) - parseFloat(style.paddingRight);
    if (context.measureText(input.placeholder).width > width + TOLERANCE)
      addProblem("clipped placeholder", input.placeholder);
  }

  for (const element of elements) {
    const style = getComputedStyle(element);
    const { scrollWidth, clientWidth, scrollHeight, clientHeight, textContent } = element;
    const isOverflowing = scrollWidth > clientWidth || scrollHeight > clientHeight + 2 * TOLERANCE;
    if (element instanceof HTMLInputElement) {
      inspectPlaceholder(element, style);
    } else if (element instanceof HTMLTextAreaElement) {
      if (parseFloat(style.lineHeight) < parseFloat(style.fontSize))
        addProblem("overlapping lines", element.ariaLabel);
    } else if (isOverflowing && hasEllipsis(style)) {
      if (!userTexts.some((text) => textContent.includes(text)))
        addProblem("truncated", textContent);
    } else if (isOverflowing && style.overflowY === "auto") {
      if (clientHeight < MIN_SCROLL_AREA_HEIGHT)
        addProblem(`scroll area of height ${clientHeight}`, textContent);
    }
  }

  const wordBoxes = elements
    .filter((element) => !element.matches("textarea"))
    .flatMap((element) => Array.from(element.childNodes).filter((node) => node instanceof Text))
    .flatMap(inspectWords);
  for (const [index, first] of wordBoxes.entries()) {
    for (const second of wordBoxes.slice(index + 1)) {
      const isOverlapping = AXES.every(
        ({ start, end }) =>
          Math.min(first[end], second[end]) - Math.max(first[start], second[start]) > TOLERANCE,
      );
      if (isOverlapping && first.node !== second.node && first.layer === second.layer)
        addProblem("overlap", `${first.node.data.slice(0, 30)} | ${second.node.data}`);
    }
  }
  return [...problems];
}
