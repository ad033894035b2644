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

const UNDECODED = '\ufffd';

/** XML that cannot be read gives no fields, and garbled text is left out. */
export function parseComicInfo(xml: string): ComicInfo {
  const document = parseXml(xml);
  const root = isRecord(document) ? document.comicinfo : null;
  return Object.fromEntries(
    Object.entries(isRecord(root) ? root : {}).flatMap(([name, value]) => {
      const first: unknown = Array.isArray(value) ? value[0] : value;
      return typeof first === 'string' && !first.includes(UNDECODED)
        ? [[name, first]]
        : [];
    }),
  );
}
