import type {Element} from '@xmldom/xmldom';
import {listChildren, parseElement, serializeElements} from './svgDom';

const CONTOUR_WIDTH = 2.2;
const SHADE_OPACITY = 0.38;
/** Light comes from the upper left, so a copy moved this way leaves a crescent at the lower right. */
const LIGHT_OFFSET = '-3 -4';

function serializeWithAttributes(
  shape: Element,
  attributes: Record<string, string>,
): string {
  const copy = parseElement(serializeElements([shape]));
  for (const [name, value] of Object.entries(attributes)) {
    copy.setAttribute(name, value);
  }
  return serializeElements([copy]);
}

/**
 * Gives an element with `data-edge="<colour>"` the cast's shading and contour.
 * In a group, the first child is the shape and the others are clipped to it.
 */
export function shadeShape(element: Element, id: string): void {
  const edgeColor = element.getAttribute('data-edge') ?? '';
  element.removeAttribute('data-edge');
  const isGroup = element.tagName === 'g';
  const [shape, ...details] = isGroup ? listChildren(element) : [element];
  if (!shape) {
    throw new Error(`group with data-edge="${edgeColor}" has no shape`);
  }
  const serializeShape = (attributes: Record<string, string>) =>
    serializeWithAttributes(shape, attributes);
  const group = parseElement(`<g>
    <clipPath id="${id}-clip">${serializeShape({})}</clipPath>
    <mask id="${id}-mask">${serializeShape({fill: '#fff'})}<g transform="translate(${LIGHT_OFFSET})">${serializeShape({fill: '#000'})}</g></mask>
    ${serializeShape({})}
    <g clip-path="url(#${id}-clip)">${serializeElements(details)}</g>
    <g mask="url(#${id}-mask)" opacity="${SHADE_OPACITY}">${serializeShape({fill: edgeColor})}</g>
    <g stroke="${edgeColor}" stroke-width="${CONTOUR_WIDTH}" stroke-linejoin="round">${serializeShape({fill: 'none'})}</g>
  </g>`);
  if (isGroup) {
    group.setAttribute('transform', element.getAttribute('transform') ?? '');
  }
  element.parentNode?.replaceChild(group, element);
}
