export const MARKUP_TEXT = `<script>alert("x")</script> & 'quotes' 8 Ω Łódź Сцена`;

export const LONG_WORD = 'abcdefghij'.repeat(30);

/** Over 3,000 characters, in which no sentence repeats. */
export const LONG_NOTE = Array.from(
  { length: 100 },
  (_, index) => `Café ${index} is <narrow> & très chaud.`,
).join(' ');
