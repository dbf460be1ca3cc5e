import {createContext, useContext} from 'react';
import type {Box, Point} from '../../../domain/engraving/shapes';

/** Every position and size in a theory picture is in design units on this canvas. */
export const CANVAS_WIDTH = 568;
export const CANVAS_HEIGHT = 240;

export type Edges = readonly [
  left: number,
  top: number,
  right: number,
  bottom: number,
];

/** Regions right of the guide character: one wide card, or a card with keys beside it. */
export const WIDE_CARD: Edges = [150, 14, 554, 222];
export const SIDE_CARD: Edges = [138, 36, 296, 204];
export const SIDE_KEYS: Edges = [312, 54, 554, 152];

/** Points per design unit. */
export const ScaleContext = createContext(1);

export function useScale(): number {
  return useContext(ScaleContext);
}

export function convertEdges([left, top, right, bottom]: Edges): Box {
  return {left, top, right, bottom};
}

export function getCenteredBox(
  {x, y}: Point,
  width: number,
  height = width,
): Box {
  return {
    left: x - width / 2,
    top: y - height / 2,
    right: x + width / 2,
    bottom: y + height / 2,
  };
}

/** A border outside the view's box. A spread shadow would be missing before Android 9. */
export function getOutlineStyle(outlineWidth: number, outlineColor: string) {
  return {outlineWidth, outlineColor, outlineStyle: 'solid'} as const;
}
