import {resolveSvg} from './resolveSvg';
import {getElementById, listChildren, parseElement} from './svgDom';

function resolveContent(content) {
  return parseElement(resolveSvg(`<svg>${content}</svg>`));
}

it('defines a referenced character in its pose', () => {
  const root = resolveContent('<use href="#character-do-cheer"/>');
  const symbol = getElementById(root, 'character-do-cheer');
  expect(
    getElementById(symbol, 'arm-left').getAttribute('transform'),
  ).toContain('rotate(124)');
});

it('lets an attribute override the named pose', () => {
  const root = resolveContent(
    '<g data-character="re" data-pose="cheer" data-head="9"/>',
  );
  expect(getElementById(root, 'head').getAttribute('transform')).toBe(
    'rotate(9 0 135)',
  );
});

it('draws a held prop over the head and under the arms', () => {
  const root = resolveContent('<g data-character="mi"><path id="prop"/></g>');
  const layers = listChildren(getElementById(root, 'prop').parentNode);
  expect(layers.map(layer => layer.getAttribute('id')).slice(-3)).toEqual([
    'head',
    'prop',
    'arms',
  ]);
});

it('moves an attached prop into its part', () => {
  const root = resolveContent(
    '<g data-character="si"><path id="prop" data-attach="head"/></g>',
  );
  expect(getElementById(root, 'prop').parentNode.getAttribute('id')).toBe(
    'head',
  );
});

it('empties a hidden part', () => {
  const root = resolveContent('<g data-character="re" data-hide="tail"/>');
  expect(listChildren(getElementById(root, 'tail'))).toEqual([]);
});

it('strokes a shaded shape in its edge colour', () => {
  expect(
    resolveSvg('<svg><circle r="9" fill="#fff" data-edge="#123456"/></svg>'),
  ).toContain('stroke="#123456"');
});

it.each([
  ['<use href="#character-do-jump"/>', 'unknown pose "jump"'],
  ['<use href="#motif-unknown"/>', 'no element has id "motif-unknown"'],
  ['<g data-character="do" data-hide="tail"/>', 'no element has id "tail"'],
])('rejects %s', (content, message) => {
  expect(() => resolveContent(content)).toThrow(message);
});
