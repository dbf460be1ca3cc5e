import type {TheoryPage} from '../../domain/course';

const THEORY_PAGES: Readonly<Record<number, readonly TheoryPage[]>> = {};

export function getTheoryPages(stageId: number): readonly TheoryPage[] {
  return THEORY_PAGES[stageId] ?? [];
}
