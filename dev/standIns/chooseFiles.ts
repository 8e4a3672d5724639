type ChooserOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>>;

/** Opens the browser's file chooser. Returns no files when the user cancels. */
export function chooseFiles(options: ChooserOptions = {}): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(
      document.createElement('input'),
      { type: 'file', hidden: true },
      options,
    );
    const finishChoosing = (): void => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', finishChoosing);
    input.addEventListener('cancel', finishChoosing);
    document.body.append(input);
    input.click();
  });
}
