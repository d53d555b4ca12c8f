/**
 * Runs in the page. Enlarges all text by `scale`, as a phone's text size setting would, and names
 * each text that then leaves its box or the screen, or breaks inside a word. An ellipsis is a
 * deliberate cut, so it passes. The sizes are put back before the next frame.
 */
export function findClippedText(scale: number): string[] {
  const SLACK = 2;
  const LONGEST_WORD = 14;
  /** Phones leave text of this size as it is. */
  const ALREADY_LARGE = 32;
  const isShown = (element: Element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const texts = Array.from(document.querySelectorAll<HTMLElement>('[dir="auto"], h1, input'))
    .filter(isShown)
    .filter(text => !text.closest('[role="tablist"]'));

  const sized = texts.map(text => ({
    text,
    size: parseFloat(getComputedStyle(text).fontSize),
    inline: text.style.fontSize,
  }));

  function leavesItsBox(text: HTMLElement) {
    const {left, right, top, bottom} = text.getBoundingClientRect();
    let [checksX, checksY] = [true, true];
    for (let box = text.parentElement; box && (checksX || checksY); box = box.parentElement) {
      const {display, overflowX, overflowY, margin} = getComputedStyle(box);
      if (display === 'contents' || display === 'inline') continue;
      checksX &&= overflowX !== 'auto';
      // A list works its rows' height out from the phone's text size, which a browser lacks.
      checksY &&= overflowY !== 'auto' && !box.style.height.endsWith('px');
      const edges = box.getBoundingClientRect();
      if (checksX && (left < edges.left - SLACK || right > edges.right + SLACK)) return true;
      if (checksY && (top < edges.top - SLACK || bottom > edges.bottom + SLACK)) return true;
      const reachesOut = margin.includes('-');
      if (reachesOut) break;
    }
    return false;
  }

  function breaksAWord(text: HTMLElement) {
    const range = document.createRange();
    return Array.from(text.childNodes)
      .filter(node => node instanceof Text)
      .some(node =>
        [...node.data.matchAll(/[\p{L}\d$€.,]+/gu)].some(({index, 0: word}) => {
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lines = new Set(Array.from(range.getClientRects(), ({top}) => top));
          return word.length <= LONGEST_WORD && lines.size > 1;
        }),
      );
  }

  for (const {text, size} of sized) {
    if (size < ALREADY_LARGE) text.style.fontSize = `${size * scale}px`;
  }
  const faults = texts.flatMap(text => {
    const fault = leavesItsBox(text) ? 'leaves its box' : breaksAWord(text) && 'breaks a word';
    return fault ? `at ${scale}×, "${text.textContent}" ${fault}` : [];
  });
  for (const {text, inline} of sized) text.style.fontSize = inline;
  return faults;
}
