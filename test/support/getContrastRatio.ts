function getRelativeLuminance(hexColor: string): number {
  if (!/^#[\da-f]{6}$/i.test(hexColor)) {
    throw new Error(`Expected a #rrggbb color, received ${hexColor}`);
  }
  const getLinearChannel = (offset: number): number => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * getLinearChannel(1) +
    0.7152 * getLinearChannel(3) +
    0.0722 * getLinearChannel(5)
  );
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21, of two #rrggbb colors. */
export function getContrastRatio(
  firstColor: string,
  secondColor: string,
): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
