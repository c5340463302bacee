import XmlBuilder from 'fast-xml-builder';

/** XML 1.0 cannot represent these characters, even as references. */
const ILLEGAL_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XmlBuilder({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  format: true,
});

export type XmlElement = Record<string, unknown>;

/** Children that are false or null are left out. */
export function createElement(
  name: string,
  content: string | number | (XmlElement | false | null)[] = [],
  attributes: Record<string, string | number> = {},
): XmlElement {
  const children = Array.isArray(content)
    ? content.filter(Boolean)
    : [{ '#text': String(content).replace(ILLEGAL_CHARACTERS, '') }];
  return { [name]: children, ':@': attributes };
}

/** Escapes all text and attribute values. */
export function serializeElement(element: XmlElement): string {
  return builder.build([element]).trim();
}
