import { z } from 'zod';
import { endpointConnectors, endpoints } from '@/lib/db/schema/endpoints';
import { createIntegerRule, createRequiredTextField } from '@/lib/forms/fields';

export const FACE_COUNT_LIMITS = { min: 1, max: 48 };

export const endpointRules = z.object({
  kind: z.enum(endpoints.kind.enumValues),
  name: createRequiredTextField('Give the endpoint a name.'),
  roomId: z.string().nullable(),
  location: z.string().nullable(),
  connectors: z.string().nullable(),
});

export const endpointConnectorRules = z.object({
  connectorId: z.string(),
  gender: z.enum(endpointConnectors.gender.enumValues),
  count: createIntegerRule(FACE_COUNT_LIMITS.min, FACE_COUNT_LIMITS.max),
});
