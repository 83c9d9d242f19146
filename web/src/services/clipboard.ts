function copyThroughSelection(text: string): void {
  const focusedElement = document.activeElement;
  const textArea = document.createElement('textarea');
  textArea.value = text;
  textArea.readOnly = true;
  textArea.className = 'sr-only';
  // Everything outside the topmost modal dialog is inert and cannot be selected.
  const container = [...document.querySelectorAll('dialog[open]')].at(-1) ?? document.body;
  container.append(textArea);
  textArea.select();
  const isCopied = document.execCommand('copy');
  textArea.remove();
  if (focusedElement instanceof HTMLElement) focusedElement.focus();
  if (!isCopied) throw new Error('document.execCommand("copy") returned false');
}

/** Rejects if the browser refuses. Also works on plain HTTP, which has no Clipboard API. */
export async function copyToClipboard(text: string): Promise<void> {
  if (window.isSecureContext) {
    await navigator.clipboard.writeText(text);
  } else {
    copyThroughSelection(text);
  }
}
