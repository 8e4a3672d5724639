import { defineGeneric } from '../defineCables';
import type { CableFigures, CableTypeDefinition } from '../defineCables';

const THREE_CORE: CableFigures = { conductors: 3, shieldCount: 0 };

export const MAINS_CABLE_TYPE: CableTypeDefinition = {
  id: 'mains',
  name: 'Mains and earth',
  labelPrefix: 'PWR',
  aliases: ['mains', 'power', 'AC', 'flex'],
  cables: [
    ...['SJT', 'SJOOW'].flatMap((jacket) =>
      [18, 16, 14, 12].map((awg) =>
        defineGeneric(`${jacket.toLowerCase()}-${awg}-3`, `${jacket} ${awg}/3`, {
          ...THREE_CORE,
          awg,
        }),
      ),
    ),
    ...['H05VV-F', 'H07RN-F'].flatMap((jacket) =>
      [1.5, 2.5].map((areaMm2) =>
        defineGeneric(`${jacket.toLowerCase()}-3g${areaMm2}`, `${jacket} 3G${areaMm2}`, {
          ...THREE_CORE,
          areaMm2,
        }),
      ),
    ),
    defineGeneric('bonding-wire', 'Bonding wire', {
      conductors: 1,
      shieldCount: 0,
      aliases: ['earth wire', 'ground wire'],
    }),
  ],
};
