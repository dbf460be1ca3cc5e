const NUMBERS_BY_WORD: Record<string, number> = {
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  sáu: 6,
  bảy: 7,
  tám: 8,
  chín: 9,
};

/** Reads the question as a parent does: "What is seven times eight?" gives 56. */
export function solveGateQuestion(question: string): number {
  const words = question.toLowerCase().split(/[ ?]/);
  return words.reduce(
    (product, word) => product * (NUMBERS_BY_WORD[word] ?? 1),
    1,
  );
}
