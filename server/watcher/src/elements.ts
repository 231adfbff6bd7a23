export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element with id ${id}`);
  return element;
}

/** Also works on SVG elements, which lack the `hidden` property. */
export function setVisible(id: string, isVisible: boolean): void {
  getElement(id).toggleAttribute('hidden', !isVisible);
}

/** Hides the element when there is no text. Unchanged text is left alone, so it is announced once. */
export function setText(id: string, text: string | null | undefined): void {
  const element = getElement(id);
  if (element.textContent !== (text ?? '')) element.textContent = text ?? '';
  setVisible(id, Boolean(text));
}
