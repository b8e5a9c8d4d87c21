const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in runs of ten, so a digit's value is its place in the run. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (code - zero) % 10;
}

/** Rewrites any script's digits as 0–9, and drops the invisible marks that pasting brings along. */
export function withPlainDigits(text: string): string {
  return text.replace(/\p{Cf}/gu, '').replace(/\p{Nd}/gu, (digit) => String(digitValue(digit)));
}
