import { parseString, type XmlNode } from 'react-native-xml2js';

const IN_DOCUMENT_ORDER = {
  explicitRoot: false,
  explicitChildren: true,
  preserveChildrenOrder: true,
  charsAsChildren: true,
  includeWhiteChars: true,
};

/** The root element, or null when the text is not whole, well-formed XML. */
export function parseXml(xml: string): Promise<XmlNode | null> {
  return new Promise<XmlNode | null>(resolve =>
    parseString(xml, IN_DOCUMENT_ORDER, (_error, root) =>
      resolve(root ?? null),
    ),
  ).catch(() => null);
}

export function children(node: XmlNode, name: string): XmlNode[] {
  return node.$$?.filter(child => child['#name'] === name) ?? [];
}

/** All the text inside a node. A nested line break or paragraph keeps words apart. */
function content(node: XmlNode): string {
  const text = node.$$?.map(content).join('') ?? node._ ?? '';
  return /^(br|p)$/i.test(node['#name']) ? `<br>${text}<br>` : text;
}

/** The text of the first child with this name; empty when there is none. */
export function field(node: XmlNode, name: string): string {
  const [child] = children(node, name);
  return child ? content(child) : '';
}
