/**
 * A browser scrolls even an `overflow: hidden` view to reveal a focused element, which displaces a
 * sheet that is still sliding in. On a phone such a view never scrolls.
 */
export function preventHiddenOverflowScroll(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}
