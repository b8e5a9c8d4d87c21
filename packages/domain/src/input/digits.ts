const PRINTABLE_ASCII = /^[ -~]*$/;
const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in runs of ten, so a digit's value is its place in the run. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (code - zero) % 10;
}

/** Format marks, variation selectors, blank fillers, and control codes other than white space. */
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\ufffc]|(?![\t\n\r])\p{Cc}/gu;

/** Rewrites any script's digits as 0–9, and drops the invisible marks that pasting brings along. */
export function withPlainDigits(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text;
  return text.replace(INVISIBLE, '').replace(/\p{Nd}/gu, (digit) => String(digitValue(digit)));
}
