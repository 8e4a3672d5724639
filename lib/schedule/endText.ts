/** The parts of "2 × RCA male with 3 ferrules, 22 AWG". A part that is not written is absent. */
interface EndText {
  /** Empty for an end that is only ferrules. */
  name: string;
  connectorCount?: number;
  ferrules?: { ferruleConductors: number; ferruleAwg: number };
}

// The space after "x" keeps "2 XLR" from being read as two of "LR".
const COUNT_PREFIX = /^(\d+)\s?(?:×\s?|x\s)/i;
const FERRULES_SUFFIX = /(?:^|\swith\s)(\d+)\sferrules?,?\s(\d+)\s?AWG$/i;

/** Splits the wording of `describeEnd`. */
export function splitEndText(text: string): EndText {
  const count = COUNT_PREFIX.exec(text);
  const ferrules = FERRULES_SUFFIX.exec(text);
  return {
    name: text.slice(count?.[0].length, ferrules?.index).trim(),
    connectorCount: count ? Number(count[1]) : undefined,
    ferrules: ferrules
      ? { ferruleConductors: Number(ferrules[1]), ferruleAwg: Number(ferrules[2]) }
      : undefined,
  };
}
