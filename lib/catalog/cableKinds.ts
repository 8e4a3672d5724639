import type { CableSpec } from './catalog';

export const ANALOGUE_AUDIO_TYPE_IDS = ['microphone', 'line', 'instrument', 'multipair'];

export function isAnalogueAudio(spec: CableSpec): boolean {
  return ANALOGUE_AUDIO_TYPE_IDS.includes(spec.cableTypeId);
}

/** A user's own four-core microphone cable may instead be two pairs, so it does not count. */
export function isStarQuad(spec: CableSpec): boolean {
  return spec.builtIn && spec.cableTypeId === 'microphone' && spec.conductors === 4;
}
