import {
  DOMParser,
  XMLSerializer,
  onErrorStopParsing,
  type Element,
} from '@xmldom/xmldom';

export function parseElement(markup: string): Element {
  const parser = new DOMParser({onError: onErrorStopParsing});
  const root = parser.parseFromString(markup, 'text/xml').documentElement;
  if (!root) {
    throw new Error('markup has no root element');
  }
  return root;
}

export function serializeElements(elements: readonly Element[]): string {
  const serializer = new XMLSerializer();
  return elements
    .map(element => serializer.serializeToString(element))
    .join('');
}

export function listDescendants(root: Element): Element[] {
  return Array.from(root.getElementsByTagName('*'));
}

export function listChildren(parent: Element): Element[] {
  return listDescendants(parent).filter(child => child.parentNode === parent);
}

export function getElementById(root: Element, id: string): Element {
  const element = listDescendants(root).find(
    candidate => candidate.getAttribute('id') === id,
  );
  if (!element) {
    throw new Error(`no element has id "${id}"`);
  }
  return element;
}

export function removeElement(element: Element): void {
  element.parentNode?.removeChild(element);
}

/** Replaces the children of `parent` with `markup`, wrapped in a group. */
export function setContent(parent: Element, markup: string): void {
  listChildren(parent).forEach(removeElement);
  parent.appendChild(parseElement(`<g>${markup}</g>`));
}
