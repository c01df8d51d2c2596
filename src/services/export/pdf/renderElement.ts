import escapeHtml from 'escape-html';

/** Wraps `children`, which must already be HTML. */
export function renderElement(tagName: string, className: string, children: string[]): string {
  return `<${tagName} class="${className}">${children.join('')}</${tagName}>`;
}

/** Escapes `text`. An array holds one line per item. */
export function renderText(tagName: string, className: string, text: string | string[]): string {
  const content = Array.isArray(text) ? text.join('\n') : text;
  return renderElement(tagName, className, [escapeHtml(content)]);
}
