export interface EntryEditorProps<Entry> {
  title: string;
  /** A stored entry, or the starting values of a new one, which has no id. */
  entry: Partial<Entry>;
  onSaved(entry: Entry): void;
  onClose(): void;
}
