import { useState } from 'react';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';

/** The route parameter that stands for a record that does not exist yet. */
export const NEW_RECORD_ID = 'new';

interface RecordRouteProps<Item> {
  recordId: string;
  records: readonly Item[];
  /** Receives undefined for a new record. */
  children(record: Item | undefined): ReactElement;
}

/** Finds the record that a form route edits. It is read once, so deleting it does not blank the form. */
export function RecordRoute<Item extends { id: string }>({
  recordId,
  records,
  children,
}: RecordRouteProps<Item>): ReactElement {
  const [record] = useState(() => records.find(({ id }) => id === recordId));
  return record || recordId === NEW_RECORD_ID ? children(record) : <NotFoundScreen />;
}
