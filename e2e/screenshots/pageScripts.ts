// These functions run in the page, so each can use only its own body.

/** Resolves once root stops changing, or at a timeout for endless animations. */
export function waitUntilStill(root: Element): Promise<void> {
  const stillFrameCount = 3;
  const deadline = performance.now() + 800;
  let frameCount = 0;
  const observer = new MutationObserver(() => {
    frameCount = 0;
  });
  observer.observe(root, {attributes: true, childList: true, subtree: true});
  return new Promise(resolve => {
    requestAnimationFrame(function checkFrame() {
      frameCount += 1;
      if (frameCount < stillFrameCount && performance.now() < deadline) {
        requestAnimationFrame(checkFrame);
      } else {
        observer.disconnect();
        resolve();
      }
    });
  });
}

/** Scrolls the frontmost scroll view, and returns whether more lies below. */
export function scrollToPage(root: Element, pageIndex: number): boolean {
  const overlapPixels = 40;
  const bottomPaddingPixels = 24;
  const scope = root.querySelector('[role="dialog"]') ?? root;
  const scrollView = [...scope.querySelectorAll('div')].findLast(
    element =>
      element.scrollHeight > element.clientHeight &&
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden="true"]'),
  );
  if (!scrollView) {
    return false;
  }
  const {clientHeight, scrollHeight} = scrollView;
  scrollView.scrollTop = pageIndex * (clientHeight - overlapPixels);
  return (
    scrollHeight - scrollView.scrollTop - clientHeight > bottomPaddingPixels
  );
}
