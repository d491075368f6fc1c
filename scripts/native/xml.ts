import {DOMParser, onWarningStopParsing, type Element} from '@xmldom/xmldom';
import {readText} from '../support/projectFiles';

/** Returns every element in document order. Throws on malformed XML. */
export function readXmlElements(filePath: string): Element[] {
  const parser = new DOMParser({onError: onWarningStopParsing});
  try {
    const document = parser.parseFromString(readText(filePath), 'text/xml');
    return [...document.getElementsByTagName('*')];
  } catch (error) {
    throw new Error(`${filePath} is not well-formed XML.`, {cause: error});
  }
}
