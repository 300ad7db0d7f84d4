/**
 * A phone keeps the layout of a covered screen, but the browser navigators use `display: none`.
 * FlashList then measures its rows as 0 points high and mounts thousands of them.
 */
export function keepCoveredScreensLaidOut(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = `
    div[style*='display: none'] {
      display: flex !important;
      visibility: hidden;
    }
  `;
  document.head.append(styleElement);
}
