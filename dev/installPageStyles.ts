import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import boldFontUrl from '../assets/fonts/Pretendard-Bold.otf?url';
import regularFontUrl from '../assets/fonts/Pretendard-Regular.otf?url';
import semiBoldFontUrl from '../assets/fonts/Pretendard-SemiBold.otf?url';
import {FONT_FAMILIES} from '../styles/tokens';
import pageCss from './preview.css?inline';

const FONT_URLS: Record<string, string> = {
  [FONT_FAMILIES.regular]: regularFontUrl,
  [FONT_FAMILIES.semiBold]: semiBoldFontUrl,
  [FONT_FAMILIES.bold]: boldFontUrl,
  MaterialDesignIcons: iconFontUrl,
};

async function createFontFaceRule([fontFamily, fontUrl]: [
  string,
  string,
]): Promise<string> {
  const response = await fetch(fontUrl);
  const blobUrl = URL.createObjectURL(await response.blob());
  return `@font-face { font-family: '${fontFamily}'; src: url('${blobUrl}'); }`;
}

/**
 * Image capture clones the document and loads its styles and fonts again.
 * Inline CSS and blob URLs keep that working offline, as it does on a phone.
 */
export async function installPageStyles(): Promise<void> {
  const fontFaceRules = await Promise.all(
    Object.entries(FONT_URLS).map(createFontFaceRule),
  );
  const styleElement = document.createElement('style');
  styleElement.textContent = [...fontFaceRules, pageCss].join('\n');
  document.head.append(styleElement);
  await Promise.all([...document.fonts].map(fontFace => fontFace.load()));
}
