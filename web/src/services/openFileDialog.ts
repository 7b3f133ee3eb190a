/** Resolves with null when the user cancels. `capture` asks a phone's browser to open that camera instead. */
export function openFileDialog(attributes: { accept: string; capture?: 'environment' }): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true }, attributes);
  // Safari fires no change event on an input that is outside the document.
  document.body.append(input);
  return new Promise(resolve => {
    const resolveSelection = () => {
      input.remove();
      resolve(input.files?.[0] ?? null);
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}
