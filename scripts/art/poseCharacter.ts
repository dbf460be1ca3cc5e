import type {Element} from '@xmldom/xmldom';
import fs from 'node:fs';
import path from 'node:path';
import {ART_DIRECTORY} from './paths';
import {POSES, type Pose} from './poses';
import {
  getElementById,
  listChildren,
  listDescendants,
  parseElement,
  removeElement,
  serializeElements,
  setContent,
} from './svgDom';

/** An arm turned at least this far from hanging down shows its palm and stretches. */
const RAISED_ARM_DEGREES = 60;
const NECK_PIVOT = '0 135';
const HIP_PIVOTS = {left: '-14 190', right: '14 190'};
const MIRROR_SCALES = {left: -1, right: 1};

type Side = 'left' | 'right';

export function loadCharacter(characterKey: string): Element {
  const filePath = path.join(ART_DIRECTORY, `characters/${characterKey}.svg`);
  return parseElement(fs.readFileSync(filePath, 'utf8'));
}

/** Returns the named `data-pose` of `placeholder`, overridden by its other `data-*` attributes. */
function readPose(placeholder: Element): Pose {
  const poseName = placeholder.getAttribute('data-pose') ?? 'idle';
  const pose = POSES[poseName];
  if (!pose) {
    throw new Error(`unknown pose "${poseName}"`);
  }
  const readAngle = (attribute: string) =>
    placeholder.hasAttribute(attribute)
      ? Number(placeholder.getAttribute(attribute))
      : undefined;
  return {
    eyes: placeholder.getAttribute('data-eyes') ?? pose.eyes,
    mouth: placeholder.getAttribute('data-mouth') ?? pose.mouth,
    head: readAngle('data-head') ?? pose.head,
    armLeft: readAngle('data-arm-left') ?? pose.armLeft,
    armRight: readAngle('data-arm-right') ?? pose.armRight,
    legLeft: readAngle('data-leg-left') ?? pose.legLeft,
    legRight: readAngle('data-leg-right') ?? pose.legRight,
  };
}

function replacePart(character: Element, partId: string, variantId: string) {
  const variant = getElementById(character, variantId);
  setContent(
    getElementById(character, partId),
    serializeElements(listChildren(variant)),
  );
}

function rotatePart(part: Element, pivot: string, degrees = 0) {
  part.setAttribute('transform', `rotate(${degrees} ${pivot})`);
}

function poseArm(character: Element, side: Side, degrees?: number) {
  if (degrees === undefined) {
    return;
  }
  const arm = getElementById(character, `arm-${side}`);
  const shoulder = arm.getAttribute('transform')?.split(' rotate')[0];
  const rotation = `rotate(${degrees}) scale(${MIRROR_SCALES[side]} 1)`;
  if (Math.abs(degrees) < RAISED_ARM_DEGREES) {
    arm.setAttribute('transform', `${shoulder} ${rotation}`);
    return;
  }
  replacePart(character, `arm-${side}`, 'arm-raised');
  arm.setAttribute(
    'transform',
    `${shoulder} translate(0 -4) ${rotation} scale(1.08 1.2)`,
  );
}

function applyPose(character: Element, pose: Pose) {
  if (pose.eyes) {
    replacePart(character, 'eyes', `eyes-${pose.eyes}`);
  }
  if (pose.mouth) {
    replacePart(character, 'mouth', `mouth-${pose.mouth}`);
  }
  poseArm(character, 'left', pose.armLeft);
  poseArm(character, 'right', pose.armRight);
  const getPart = (id: string) => getElementById(character, id);
  rotatePart(getPart('head'), NECK_PIVOT, pose.head);
  rotatePart(getPart('leg-left'), HIP_PIVOTS.left, pose.legLeft);
  rotatePart(getPart('leg-right'), HIP_PIVOTS.right, pose.legRight);
}

function applyPortraitTransforms(character: Element) {
  for (const part of listDescendants(character)) {
    const transform = part.getAttribute('data-portrait-transform');
    if (transform) {
      part.setAttribute('transform', transform);
    }
  }
}

/**
 * Fills a `<g data-character>` with the posed character, x = 0 on its centre
 * line. Children with `data-attach="body"` or `"head"` join that part; the
 * others are drawn over the head and under the arms, where held props belong.
 */
export function poseCharacter(placeholder: Element): void {
  const character = loadCharacter(
    placeholder.getAttribute('data-character') ?? '',
  );
  const getPart = (id: string) => getElementById(character, id);
  applyPose(character, readPose(placeholder));

  for (const id of placeholder.getAttribute('data-hide')?.split(' ') ?? []) {
    listChildren(getPart(id)).forEach(removeElement);
  }
  const heldProps: Element[] = [];
  for (const prop of listChildren(placeholder)) {
    const partId = prop.getAttribute('data-attach');
    if (partId) {
      getPart(partId).appendChild(prop);
    } else {
      heldProps.push(prop);
    }
  }

  const paintServers = listDescendants(character).filter(element =>
    /^(clipPath|\w+Gradient)$/.test(element.tagName),
  );
  const isPortrait = placeholder.hasAttribute('data-portrait');
  if (isPortrait) {
    applyPortraitTransforms(character);
  }
  const layers = isPortrait
    ? [getPart('head')]
    : [getPart('body'), getPart('head'), ...heldProps, getPart('arms')];
  setContent(
    placeholder,
    `<defs>${serializeElements(paintServers)}</defs>${serializeElements(layers)}`,
  );
}
