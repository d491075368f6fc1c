/** Counts without encoding, which would copy a text of up to 100 MB. */
export function countUtf8Bytes(text: string): number {
  let byteCount = 0;
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
    if (codeUnit < 0x80) {
      byteCount += 1;
    } else if (codeUnit < 0x800 || isSurrogate) {
      byteCount += 2;
    } else {
      byteCount += 3;
    }
  }
  return byteCount;
}
