import type {Element} from '@xmldom/xmldom';
import fs from 'node:fs';
import path from 'node:path';
import {ART_DIRECTORY} from './paths';
import {loadCharacter, poseCharacter} from './poseCharacter';
import {POSE_VIEW_BOX} from './poses';
import {shadeShape} from './shadeShape';
import {
  getElementById,
  listDescendants,
  parseElement,
  serializeElements,
} from './svgDom';

const CENTER_LINE = 'transform="translate(120 0)"';

/** Returns the markup that defines a shared `id`, or nothing for an id of the picture's own. */
function createDefinition(id: string): string {
  const [, kind, characterKey, poseName = 'idle'] =
    /^(character|head)-(do|re|mi|fa|sol|la|si)(?:-(\w+))?$/.exec(id) ?? [];
  if (characterKey) {
    const isPortrait = kind === 'head';
    const viewBox = isPortrait
      ? loadCharacter(characterKey).getAttribute('data-portrait-view-box')
      : POSE_VIEW_BOX;
    return `<symbol id="${id}" viewBox="${viewBox}" overflow="visible">
      <g data-character="${characterKey}" data-pose="${poseName}" ${isPortrait ? 'data-portrait=""' : ''} ${CENTER_LINE}/>
    </symbol>`;
  }
  if (id.startsWith('motif-')) {
    const motifs = fs.readFileSync(path.join(ART_DIRECTORY, 'motifs.svg'));
    return serializeElements([
      getElementById(parseElement(motifs.toString()), id),
    ]);
  }
  return '';
}

function appendDefinitions(root: Element) {
  const ids = Array.from(root.getElementsByTagName('use'), use =>
    (use.getAttribute('href') ?? '').slice(1),
  );
  const definitions = [...new Set(ids)].map(createDefinition).join('');
  root.appendChild(parseElement(`<defs>${definitions}</defs>`));
}

function listWithAttribute(root: Element, attribute: string): Element[] {
  return listDescendants(root).filter(item => item.hasAttribute(attribute));
}

/** Returns `source` as standalone SVG, with its characters, motifs and shading expanded. */
export function resolveSvg(source: string): string {
  const root = parseElement(source);
  appendDefinitions(root);
  // Expansion copies the descendants, so inner elements go first.
  listWithAttribute(root, 'data-edge')
    .reverse()
    .forEach((element, index) => shadeShape(element, `shade-${index}`));
  listWithAttribute(root, 'data-character').reverse().forEach(poseCharacter);
  return serializeElements([root]);
}
