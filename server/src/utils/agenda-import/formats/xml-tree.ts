import { Parser } from 'htmlparser2';
import { AGENDA_IMPORT_LIMITS } from '@core/types/limits/agenda-import';
import { badFile, tooLarge } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { excerpt } from './time-reader';

export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  /** Its own text, without that of its children. */
  text: string;
  /** Where it lies in the file, tags included. */
  from: number;
  to: number;
}

function lineAt(xml: string, index: number): number {
  let line = 1;
  for (let at = xml.indexOf('\n'); at >= 0 && at < index; at = xml.indexOf('\n', at + 1)) line++;
  return line;
}

/**
 * The root element. The parser knows only XML's five entities and numeric references, so nothing is ever
 * expanded or fetched. An element left open is refused: a cut-off download would cancel the rest.
 */
export function parseXml(xml: string): XmlElement | undefined {
  const document: XmlElement = { name: '', attributes: {}, children: [], text: '', from: 0, to: xml.length };
  const open = [document];
  let count = 0;

  const parser: Parser = new Parser(
    {
      onprocessinginstruction(name, data) {
        if (name.startsWith('!') && /\[|^!ENTITY/i.test(data))
          throw badFile(phrase('agendaFile.xmlEntities'));
      },
      onopentag(name, attributes) {
        if (open.length > AGENDA_IMPORT_LIMITS.nesting)
          throw badFile(phrase('agendaFile.xmlTooDeep', { most: AGENDA_IMPORT_LIMITS.nesting }));
        if (++count > AGENDA_IMPORT_LIMITS.nodes) throw tooLarge(phrase('agendaFile.xmlTooLong'));
        const element = { name, attributes, children: [], text: '', from: parser.startIndex, to: 0 };
        open.at(-1)?.children.push(element);
        open.push(element);
      },
      ontext(text) {
        const element = open.at(-1);
        if (element && (element.text || !element.children.length || text.trim())) element.text += text;
      },
      onclosetag(name, isImplied) {
        const element = open.pop() ?? document;
        element.to = parser.endIndex + 1;
        const closesItself = parser.startIndex === element.from && xml.startsWith('/>', parser.endIndex - 1);
        if (isImplied && !closesItself)
          throw badFile(
            phrase('agendaFile.xmlDamaged', { name: excerpt(name), line: String(lineAt(xml, element.from)) }),
          );
      },
    },
    { xmlMode: true },
  );
  parser.end(xml);
  return document.children[0];
}

export const childrenOf = (element: XmlElement | undefined, name: string): XmlElement[] =>
  element?.children.filter((child) => child.name === name) ?? [];

export const childOf = (element: XmlElement | undefined, name: string): XmlElement | undefined =>
  element?.children.find((child) => child.name === name);

export const textIn = (element: XmlElement | undefined, name: string): string =>
  childOf(element, name)?.text.trim() ?? '';
