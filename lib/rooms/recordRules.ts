import { z } from 'zod';
import { createRequiredTextField } from '@/lib/forms/fields';

export const roomRules = z.object({ name: createRequiredTextField('Give the room a name.') });
