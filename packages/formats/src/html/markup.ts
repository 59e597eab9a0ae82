/** HTML that is safe to insert as it is. Only the `markup` template makes it. */
export interface Markup {
  readonly html: string;
}

/** Text is escaped; null and false render nothing. */
export type Content = Markup | string | number | null | false | readonly Content[];

function isContentList(content: Content): content is readonly Content[] {
  return Array.isArray(content);
}

/** Escapes `text` for an HTML or XML element, or a quoted attribute. */
export function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderContent(content: Content): string {
  if (content === null || content === false) return '';
  if (isContentList(content)) return content.map(renderContent).join('');
  if (typeof content === 'object') return content.html;
  return escapeText(String(content));
}

/** A template tag that escapes its values for use in an element or in a quoted attribute. */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return { html: literals.map((literal, index) => literal + renderContent(values[index] ?? null)).join('') };
}
