import { XMLParser } from 'fast-xml-parser';

/** The text of each element of a ComicInfo.xml, by its lower-case name. */
export type ComicInfo = Partial<Record<string, string>>;

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function parseXml(xml: string): unknown {
  try {
    return new XMLParser({
      parseTagValue: false,
      removeNSPrefix: true,
      htmlEntities: true,
      transformTagName: name => name.toLowerCase(),
    }).parse(xml.replace(/<br\s*\/?>/gi, '\n'));
  } catch {
    return null;
  }
}

/** Other encodings, read as UTF-8, give replacement marks or null characters. */
const isGarbled = (text: string) => /[\ufffd\0]/.test(text);

export interface ParsedInfo {
  info: ComicInfo;
  /** Why some of it was left out, for the import's row. */
  note?: string;
}

export const DAMAGED_INFO: ParsedInfo = {
  info: {},
  note: 'Its ComicInfo.xml is damaged, so its details were left out.',
};
const GARBLED_NOTE =
  'Its ComicInfo.xml has text that is not UTF-8, which was left out.';

/** XML that cannot be read gives no fields, and garbled text is left out. */
export function parseComicInfo(xml: string): ParsedInfo {
  const document = parseXml(xml);
  const root = isRecord(document) ? document.comicinfo : undefined;
  const info = Object.fromEntries(
    Object.entries(isRecord(root) ? root : {}).flatMap(([name, value]) => {
      const first: unknown = Array.isArray(value) ? value[0] : value;
      return typeof first === 'string' && !isGarbled(first)
        ? [[name, first]]
        : [];
    }),
  );
  if (isGarbled(xml.slice(0, xml.lastIndexOf('>') + 1))) {
    return { info, note: GARBLED_NOTE };
  }
  return root === undefined ? DAMAGED_INFO : { info };
}
