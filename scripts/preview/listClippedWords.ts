import type { Page } from 'playwright-core';

/** Returns each displayed word that leaves the screen, leaves its element or breaks across lines. */
export function listClippedWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const clippedWords = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const parentRight = node.parentElement?.getBoundingClientRect().right ?? 0;
      const maxRight = Math.min(parentRight, window.innerWidth) + 1;
      const wordPattern = /[\p{L}\d]+/gu;
      for (let word; (word = wordPattern.exec(node.textContent ?? ''));) {
        const range = document.createRange();
        range.setStart(node, word.index);
        range.setEnd(node, wordPattern.lastIndex);
        const boxes = range.getClientRects();
        if (boxes.length > 1 || (boxes[0]?.right ?? 0) > maxRight) {
          clippedWords.push(word[0]);
        }
      }
    }
    return clippedWords;
  });
}
