// What the forms of all four catalogue tables share.
import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Transaction } from '@/lib/db/repository';
import { allowBlank, createNumberField } from '@/lib/forms/fields';
import { toNameKey } from '@/lib/text/search';
import type { CatalogIndex, CatalogTableName } from '../catalog';

/** The value of a type or family field whose entry is created together with its first child. */
export const NEW_PARENT_ID = 'new';

interface NamedEntry {
  id: string;
  name: string;
}

interface OwnIdentity {
  id: string;
  sortOrder: number;
  builtIn: false;
}

export const aliasesField = z
  .string()
  .transform((text) => uniq(compact(text.split(',').map((alias) => alias.trim()))));

export function formatAliases(aliases: readonly string[] = []): string {
  return aliases.join(', ');
}

/** Clears a restored draft's type or family if that has since been deleted. */
export function sanitizeParentId(parentId: string, parents: CatalogIndex<NamedEntry>): string {
  return parentId === NEW_PARENT_ID || parents.findById(parentId) ? parentId : '';
}

/** A blank figure is stored as unknown. */
export function createFigureField(
  rule: z.ZodNullable<z.ZodNumber>,
  example: string,
): z.ZodType<number | null, string> {
  return allowBlank(createNumberField(rule.unwrap(), example));
}

/** Adds an issue at `fieldName` when `name` is blank or is the name of one of `siblings`. */
export function requireFreeName(
  context: z.RefinementCtx,
  fieldName: string,
  name: string,
  siblings: readonly NamedEntry[],
): void {
  const nameKey = toNameKey(name);
  const sibling = siblings.find((entry) => toNameKey(entry.name) === nameKey);
  if (nameKey !== '' && !sibling) return;
  const message = sibling ? `“${sibling.name}” already exists. Use another name.` : 'Type a name.';
  context.addIssue({ code: 'custom', path: [fieldName], message });
}

/** Keeps the identity of a stored entry, or gives a new entry an id and the last position. */
export async function getOwnIdentity(
  transaction: Transaction,
  table: CatalogTableName,
  { id, sortOrder }: { id?: string; sortOrder?: number },
): Promise<OwnIdentity> {
  return {
    id: id ?? transaction.createId(),
    sortOrder: sortOrder ?? (await transaction.getNextSortOrder(table)),
    builtIn: false,
  };
}
