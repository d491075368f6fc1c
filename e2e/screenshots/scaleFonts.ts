interface ScalingProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
}

interface Fiber {
  memoizedProps: ScalingProps | null;
  return: Fiber | null;
}

/**
 * Emulates the phone's font size setting, and returns a function that undoes
 * it. It runs in the page, so it can use only its own body.
 */
export function scaleFonts(root: Element, fontScale: number): () => void {
  // react-native-web drops both scaling props, so only React's tree has them.
  function getScale(element: Element): number {
    let fiber: Fiber | null | undefined = Object.entries(element).find(
      ([key]) => key.startsWith('__reactFiber$'),
    )?.[1];
    if (!fiber) {
      throw new Error(`No React fiber was found on ${element.tagName}`);
    }
    for (; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) {
        return 1;
      }
      if (props?.maxFontSizeMultiplier) {
        return Math.min(fontScale, props.maxFontSizeMultiplier);
      }
    }
    return fontScale;
  }

  // All sizes are read before any changes, since nested text inherits them.
  const texts = [
    ...root.querySelectorAll<HTMLElement>('[dir], [dir] span, input, textarea'),
  ].map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {element, fontSize, lineHeight, cssText: element.style.cssText};
  });
  for (const {element, fontSize, lineHeight} of texts) {
    const scale = getScale(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') {
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }
  return () => {
    for (const {element, cssText} of texts) {
      element.style.cssText = cssText;
    }
  };
}
