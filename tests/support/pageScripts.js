// Playwright serializes these functions and runs them in the page, so they import nothing.

/** Defines `findNativeProp`, which reads a prop that react-native-web leaves out of the DOM. */
export function defineFindNativeProp() {
  window.findNativeProp = (element, propName) => {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      if (fiber.memoizedProps?.[propName] !== undefined) return fiber.memoizedProps[propName];
    }
    return undefined;
  };
}

/** Scales font sizes and line heights as a phone's text size setting does. */
export function applyFontScale(fontScale) {
  document.body.style.textSizeAdjust = `${fontScale * 100}%`;
  for (const text of document.querySelectorAll('[dir="auto"]')) {
    if (window.findNativeProp(text, 'allowFontScaling') === false) {
      text.style.textSizeAdjust = '100%';
    }
  }
  window.visualViewport.dispatchEvent(new Event('resize'));
}

/** Waits until images have loaded and 3 samples of the DOM are equal, or for 3 seconds. */
export async function waitForStableDom() {
  const SAMPLE_COUNT = 3;
  // A skeleton's opacity never stops changing.
  const getHtml = () => document.body.innerHTML.replace(/<div[^>]*"skeleton"[^>]*>/g, '');
  // A lazy image on a covered screen does not load.
  const isLoading = (image) => !image.complete && image.checkVisibility();
  const deadline = performance.now() + 3000;
  let stableCount = 0;
  let previousHtml = getHtml();
  while (stableCount < SAMPLE_COUNT && performance.now() < deadline) {
    await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 100));
    const html = getHtml();
    const isStable = html === previousHtml && ![...document.images].some(isLoading);
    stableCount = isStable ? stableCount + 1 : 0;
    previousHtml = html;
  }
}

/** Describes each control that has no name, is under 44 points or extends past the screen's side. */
export function findControlFaults() {
  const MIN_TARGET_SIZE = 44;
  const ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
  const selector = ['input', 'textarea', ...ROLES.map((role) => `[role="${role}"]`)].join();

  function getTargetSize(control) {
    const hitSlop = window.findNativeProp(control, 'hitSlop') ?? 0;
    const getSlop = (side) => (typeof hitSlop === 'number' ? hitSlop : (hitSlop[side] ?? 0));
    return {
      width: control.offsetWidth + getSlop('left') + getSlop('right'),
      height: control.offsetHeight + getSlop('top') + getSlop('bottom'),
    };
  }

  function isInHorizontalScroller(element) {
    if (!element) return false;
    const isScroller = getComputedStyle(element).overflowX === 'auto';
    return isScroller || isInHorizontalScroller(element.parentElement);
  }

  function findFaults(control) {
    const name = control.ariaLabel || control.textContent;
    const { width, height } = getTargetSize(control);
    const { left, right } = control.getBoundingClientRect();
    // WCAG exempts a link within a sentence from the minimum size.
    const isInline = getComputedStyle(control).display === 'inline';
    const isSmall = !isInline && Math.min(width, height) < MIN_TARGET_SIZE;
    const isCut = (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(control);
    return [
      !name && `No accessible name: ${control.outerHTML.slice(0, 120)}`,
      isSmall && `"${name}" has a touch target of ${width}×${height}`,
      isCut && `"${name}" extends past the side of the screen`,
    ].filter(Boolean);
  }

  return [...document.querySelectorAll(`:is(#root, [aria-modal]) :is(${selector})`)]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }))
    .filter((control) => !control.closest('[aria-hidden="true"], .pigeon-overlays'))
    .filter((control) => window.findNativeProp(control, 'importantForAccessibility') !== 'no')
    .flatMap(findFaults);
}
